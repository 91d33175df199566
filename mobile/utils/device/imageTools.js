import { PHOTO_MAX_SIDE } from "@local-part-time-job/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { fileAt } from "./localFile";
import { askPermission } from "./prompts";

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
		await askPermission("camera", ImagePicker.requestCameraPermissionsAsync);
		return ImagePicker.launchCameraAsync({ mediaTypes: ["images"] });
	},
};

/** Resolves to `{ assets }`, which is empty if the user cancelled, or to `{ problem }`. */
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

/**
 * These formats are saved as PNG, because JPEG would turn their transparent parts black. The server
 * then flattens the PNG onto white.
 */
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif|avif)$/;

/** Shrinks a picked image to the largest size that the server keeps. It throws on a non-image. */
export async function shrink({ uri, mimeType }) {
	const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
	const context = ImageManipulator.manipulate(uri);
	const images = [];
	try {
		// The picker's own width and height can be those from before the photo was turned upright.
		images.push(await context.renderAsync());
		const [{ width, height }] = images;
		if (Math.max(width, height) > PHOTO_MAX_SIDE) {
			const longSide = width > height ? "width" : "height";
			images.push(await context.resize({ [longSide]: PHOTO_MAX_SIDE }).renderAsync());
		}
		const saved = await images.at(-1).saveAsync({ format, compress: 0.85 });
		return fileAt(saved.uri, format);
	} finally {
		// A bitmap can take 190 MB of native memory, which the garbage collector is slow to free.
		for (const held of [...images, context]) held.release();
	}
}
