import { PHOTO_MAX_SIDE } from "@local-part-time-job/domain";
import sharp from "sharp";
import { refusals } from "./refusals.js";

/** A small file can declare a picture that would fill the memory. */
const MAX_PIXELS = 50_000_000;

/** By their first bytes, so that strangers' files never reach the SVG, TIFF or other decoders. */
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** An upright JPEG within the size limit. sharp drops all metadata, the GPS position included. */
export async function reencode(bytes) {
	if (!JPEG_PNG_OR_WEBP.test(bytes.toString("hex", 0, 12))) throw refusals.unreadable_photo();
	try {
		// Many phones write JPEGs that raise warnings and display well.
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
