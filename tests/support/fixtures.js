// These helpers make valid records through the API. A test passes only the fields that it cares
// about.
import { randomInt } from "node:crypto";
import { koreanDate } from "@local-part-time-job/domain";

export const GANGNAM = { lat: 37.497175, lng: 127.027926 };

/**
 * Returns a random point far from every other test's, so that tests can share a server. It lies on
 * the grid to which seekers' homes are rounded.
 */
export const freshPlace = () => ({ lat: randomInt(-200, 200) / 4, lng: randomInt(-680, 680) / 4 });

export const makeShop = (owner, fields) =>
	owner.post("/shops", {
		name: "테스트 카페",
		category: "cafe",
		addressText: "서울 강남구 테스트로 1",
		...GANGNAM,
		...fields,
	});

/**
 * Makes an open post. Its shift runs overnight, so a same-day one is open at any hour of `today`.
 */
export const makePost = (owner, shop, { today = koreanDate(Date.now()), ...fields } = {}) =>
	owner.post("/posts", {
		shopId: shop.id,
		title: "바리스타 구해요",
		category: "cafe",
		period: "long",
		startDate: today,
		startTime: "18:00",
		endTime: "02:00",
		hourlyWage: 15_000,
		status: "open",
		...fields,
	});

export const makeProfile = (seeker, fields) =>
	seeker.put("/me/profile", {
		categories: ["cafe"],
		periods: ["long"],
		availableDays: [0, 1, 2, 3, 4, 5, 6],
		...GANGNAM,
		radiusKm: 3,
		visible: true,
		...fields,
	});

export const makeResume = (seeker, fields) =>
	seeker.post("/resumes", {
		title: "카페 경력 이력서",
		experiences: [{ shop: "예전 카페", role: "바리스타", months: 14 }],
		...fields,
	});

/** Makes a lease transfer with a deposit of 30 million won and key money of 50 million. */
export const makeListing = (owner, fields) =>
	owner.post("/premises", {
		title: "역세권 1층 카페",
		dealType: "lease_transfer",
		price: 80_000_000,
		deposit: 30_000_000,
		monthlyRent: 2_000_000,
		areaM2: 49.5,
		addressText: "서울 강남구 테스트로 1",
		...GANGNAM,
		...fields,
	});
/** A PNG of one pixel. */
export const TINY_IMAGE = Buffer.from(
	"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==",
	"base64",
);

export function photoForm(purpose, bytes = TINY_IMAGE) {
	const form = new FormData();
	form.append("purpose", purpose);
	form.append("photo", new Blob([bytes], { type: "image/jpeg" }), "a.jpg");
	return form;
}

/** The URL of a new photo. */
export const makePhoto = async (user, purpose, bytes) =>
	(await user.post("/photos", photoForm(purpose, bytes))).url;
