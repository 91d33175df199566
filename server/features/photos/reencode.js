import { PHOTO_MAX_SIDE } from "@local-part-time-job/domain";
import sharp from "sharp";
import { refusals } from "./refusals.js";

/** A small file can declare a picture that would fill the memory. */
const MAX_PIXELS = 50_000_000;

/**
 * Formats are recognised by their first bytes, so that an uploaded file never reaches the SVG, TIFF
 * or other decoders.
 */
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/**
 * Turns an image into an upright JPEG within the size limit. sharp drops all metadata, including
 * the GPS position.
 */
export async function reencode(bytes) {
	if (!JPEG_PNG_OR_WEBP.test(bytes.toString("hex", 0, 12))) throw refusals.unreadable_photo();
	try {
		// Warnings are ignored, because many phones write JPEGs that raise them and still display well.
		return await sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: "error" })
			.autoOrient()
			.resize(PHOTO_MAX_SIDE, PHOTO_MAX_SIDE, { fit: "inside", withoutEnlargement: true })
			.flatten({ background: "white" })
			.jpeg({ quality: 80 })
			.toBuffer();
	} catch {
		throw refusals.unreadable_photo();
	}
}
