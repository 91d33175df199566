import { PHOTO_MAX_BYTES } from "@local-part-time-job/domain";
import { SERVER_URL } from "../src/config/server";
import { t } from "../src/locales/i18n";
import { api, ApiError, requestHeaders, unreachable } from "./httpClient";

const imageTools = () => import("../utils/device/imageTools");

/**
 * Returns the image source for a photo's URL. It carries the session, which private photos need.
 */
export const photoSource = (url) => ({ uri: SERVER_URL + url, headers: requestHeaders() });

export const pickPhotos = async (source, most) => (await imageTools()).pick(source, most);

/** Shrinks and uploads a picked image, and gives its URL. */
export async function uploadPhoto(asset, purpose, onProgress) {
	// A browser downloads the tools, and a failure to do so says nothing about the photo.
	const tools = await imageTools().catch(() => Promise.reject(unreachable()));
	const file = await tools.shrink(asset);
	if (file.size > PHOTO_MAX_BYTES)
		throw new ApiError(413, { code: "photo_too_large", message: t("photos.tooLarge") });
	const form = new FormData();
	form.append("purpose", purpose);
	form.append("photo", file.part);
	return (await api.upload("/photos", form, onProgress)).url;
}
