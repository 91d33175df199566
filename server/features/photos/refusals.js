import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	unknown_photo: (field) => ({
		status: 422,
		field,
		ko: "사진을 다시 올려 주세요.",
		en: "Please add the photo again.",
	}),
	unreadable_photo: {
		status: 422,
		field: "photo",
		ko: "읽을 수 없는 사진이에요. 5천만 화소 이하의 JPEG, PNG, WebP 사진을 올려 주세요.",
		en: "That cannot be read as a photo. Send a JPEG, PNG or WebP of at most 50 megapixels.",
	},
	photo_too_large: {
		status: 413,
		field: "photo",
		ko: "사진은 5MB까지 올릴 수 있어요.",
		en: "A photo may be at most 5 MB.",
	},
});
