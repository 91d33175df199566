import { File } from "expo-file-system";

/** Returns the `size` of an image on the device, and the `part` that uploads it in a form. */
export const fileAt = async (uri, format) => ({
	size: new File(uri).size,
	part: { uri, name: `photo.${format}`, type: `image/${format}` },
});
