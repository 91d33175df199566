import { z } from "zod";
import { defineRecord, problem } from "./input/check.js";
import { freeText, latitude, longitude, optional, requiredText, setOf } from "./input/fields.js";
import { photoUrl } from "./photos.js";
import { CUISINES, SHOP_CATEGORIES } from "./trade/venues.js";

export const MAX_SHOP_PHOTOS = 5;

export const MAX_SHOPS = 50;

const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** The last digit of a 사업자등록번호 follows from the nine before it. */
function hasRightCheckDigit(number) {
	const digits = [...number.replaceAll("-", "")].map(Number);
	const sum = CHECK_WEIGHTS.reduce(
		(total, weight, index) => total + weight * digits[index],
		Math.floor(digits[8] / 2),
	);
	return (sum + digits[9]) % 10 === 0;
}

/** Accepts a business registration number however it is spaced, and stores it as "123-45-67891". */
const businessNumber = z
	.string()
	.transform((typed) =>
		typed
			.normalize("NFKC")
			.replace(/[\s\p{Pd}]/gu, "")
			.replace(/^(\d{3})(\d\d)(\d{5})$/, "$1-$2-$3"),
	)
	.refine(
		(number) => /^\d{3}-\d\d-\d{5}$/.test(number),
		problem("사업자등록번호는 숫자 10자리예요.", "A business registration number has 10 digits."),
	)
	.refine(
		hasRightCheckDigit,
		problem(
			"올바르지 않은 번호예요. 잘못 입력한 숫자가 없는지 확인해 주세요.",
			"No such number can exist. Check it for a mistyped digit.",
		),
	);

export const shopRecord = defineRecord({
	name: requiredText(50),
	category: z.enum(SHOP_CATEGORIES),
	cuisine: optional(z.enum(CUISINES)),
	addressText: requiredText(200),
	/** How to find the door, such as "2층, 약국 옆 계단". */
	directions: freeText(200).default(""),
	lat: latitude,
	lng: longitude,
	photoUrls: setOf(photoUrl, { max: MAX_SHOP_PHOTOS }).default([]),
	hours: freeText(200).default(""),
	intro: freeText(500).default(""),
	promoted: z.boolean().default(false),
	fiveOrMoreStaff: z.boolean().default(false),
	businessNumber: optional(businessNumber),
});
