import { File } from "expo-file-system";

/** An image on the device: its `size`, and itself as a `part` of a form. */
export const fileAt = async (uri, format) => ({
	size: new File(uri).size,
	part: { uri, name: `photo.${format}`, type: `image/${format}` },
});
