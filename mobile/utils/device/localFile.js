import { File } from "expo-file-system";

/** A JPEG on the device: its `size`, and itself as a `part` of a form. */
export const fileAt = async (uri) => ({
	size: new File(uri).size,
	part: { uri, name: "photo.jpg", type: "image/jpeg" },
});
