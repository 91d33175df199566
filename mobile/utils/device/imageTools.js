import { PHOTO_MAX_SIDE } from "@local-part-time-job/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { fileAt } from "./localFile";

const SOURCES = {
	// The system's own picker hands over only what was picked, so it asks for no permission.
	library: (most) =>
		ImagePicker.launchImageLibraryAsync({
			mediaTypes: ["images"],
			allowsMultipleSelection: most > 1,
			selectionLimit: most,
			orderedSelection: true,
		}),
	async camera() {
		await ImagePicker.requestCameraPermissionsAsync();
		return ImagePicker.launchCameraAsync({ mediaTypes: ["images"] });
	},
};

/** `{ assets }`, which is empty if the user cancelled, or the name of a `problem`. */
export async function pick(source, most) {
	try {
		return { assets: (await SOURCES[source](most)).assets ?? [] };
	} catch (error) {
		if (source === "camera") return { problem: "noCamera" };
		return {
			problem: /permission/i.test(`${error.code} ${error.message}`) ? "denied" : "unreadable",
		};
	}
}

/** A picked image as a JPEG no larger than the server keeps. Throws if it is not an image. */
export async function shrink({ uri }) {
	const context = ImageManipulator.manipulate(uri);
	// The picker's own width and height can be those from before the photo was turned upright.
	let image = await context.renderAsync();
	if (Math.max(image.width, image.height) > PHOTO_MAX_SIDE) {
		const longSide = image.width > image.height ? "width" : "height";
		image = await context.resize({ [longSide]: PHOTO_MAX_SIDE }).renderAsync();
	}
	const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
	return fileAt(saved.uri);
}
