import {
	CATEGORIES,
	check,
	koreanDate,
	postFromTemplate,
	postRecord,
	roundPayAt,
	settledPay,
	shopRecord,
	TEMPLATES,
	wageFloor,
} from "@local-part-time-job/domain";
import { createPost } from "../../features/publishing/savePost.js";
import { createShop } from "../../features/shops/shop.js";
import { addBystander } from "./accounts.js";
import { addPictures } from "./pictures.js";
import { placeOnSpiral } from "./places.js";

/**
 * Each row is a shop's name, venue type, cuisine, the category that it hires and, if the shop is
 * promoted, its introduction.
 */
const SHOPS = [
	["모퉁이 커피", "cafe", "coffee_dessert", "cafe", "매일 아침 직접 볶은 원두로 내려요."],
	["한그릇 밥상", "restaurant", "korean", "hall", "제철 반찬 다섯 가지를 곁들인 백반집이에요."],
	["불꽃 닭강정", "chicken_pizza", "snack", "cook"],
	["파스타 정원", "restaurant", "western", "kitchen_chef", "생면 파스타를 그날 뽑아 내요."],
	["번개 도시락", "delivery", "korean", "delivery"],
	["잔칫날 케이터링", "catering", "korean", "restaurant"],
	["골목 반찬", "takeaway", "korean", "other"],
	["밀밭 베이커리", "bakery", "coffee_dessert", "cafe", "천연 발효빵이 오전 8시에 나와요."],
	["숯불 마당", "restaurant", "barbecue", "hall", "단체석이 있는 숯불구이 집이에요."],
	["홍등 반점", "restaurant", "chinese", "cook"],
	["바다 초밥", "restaurant", "japanese", "kitchen_chef", "점심에는 초밥 정식을 준비해요."],
	["달려라 피자", "chicken_pizza", "western", "delivery"],
	["푸른들 뷔페", "restaurant", "korean", "restaurant"],
	["나눔 공유주방", "other", "other", "other"],
	["느린 오후", "cafe", "coffee_dessert", "cafe"],
	["뚝배기 국밥", "restaurant", "korean", "hall"],
	["바삭 돈가스", "restaurant", "japanese", "cook"],
	["언덕 비스트로", "restaurant", "western", "kitchen_chef"],
	["한밤 족발", "delivery", "korean", "delivery"],
	["큰상 연회장", "catering", "korean", "restaurant"],
	["새벽 김밥", "takeaway", "snack", "other"],
];
/** A head chef gets this many won an hour on top of the other wages. */
const CHEFS_EXTRA = 7000;
const OWN_SHOPS = 2;
/** The post has an extra place, so that one is still open after the sample hire. */
const OWN_POST = { headcount: 2 };
const AWNINGS = ["#B4532A", "#2F6B5A", "#34558B", "#8C3B5B", "#A8741A"];

/**
 * Turns a template into an open post that pays `extraWage` above the minimum. `shop` is
 * `{ fiveOrMoreStaff }`.
 */
export function openPostFrom(ctx, { shopId, category, template, extraWage, shop = {} }) {
	const { rates } = ctx.settings;
	const post = postFromTemplate(template, { language: "ko", now: ctx.clock.now(), rates });
	const wage =
		wageFloor(post, koreanDate(ctx.clock.now()), rates) +
		extraWage +
		(category === "kitchen_chef" ? CHEFS_EXTRA : 0);
	const paidSameDay = post.period === "same_day";
	const fields = check(postRecord.create, {
		...post,
		...roundPayAt(post, shop, wage),
		paidSameDay,
		shopId,
		category,
		status: "open",
	});
	return { ...fields, ...settledPay(fields, shop) };
}

/** Adds shops around `near`, and gives their posts. The two nearest shops belong to `ownerId`. */
export async function addShopsNear(ctx, ownerId, near) {
	const posts = [];
	for (const [index, [name, venue, cuisine, category, intro]] of SHOPS.entries()) {
		const holder = index < OWN_SHOPS ? ownerId : await addBystander(ctx, "owner", `${name} 사장`);
		const look = { ownerId: holder, purpose: "shop", colour: AWNINGS[index % AWNINGS.length] };
		const fields = check(shopRecord.create, {
			...placeOnSpiral(near, index, 130),
			name: `샘플 ${name}`,
			category: venue,
			cuisine,
			intro,
			directions: index % 3 === 0 ? "샘플: 1층 약국 옆 계단으로 올라오세요." : "",
			hours: "매일 06:00–23:00",
			promoted: Boolean(intro),
			photoUrls: intro ? await addPictures(ctx, look) : [],
			fiveOrMoreStaff: index % 2 === 1,
		});
		const { id: shopId } = await createShop(ctx, holder, fields);
		// The shops of a trade use the two halves of its templates in turn. Three shops are enough to
		// give a going rate.
		const half = Math.floor(index / CATEGORIES.length) % 2;
		for (const template of TEMPLATES[category].filter((_, place) => place % 2 === half)) {
			const extraWage = (category === "kitchen_chef" ? 5000 : 0) + (posts.length % 6) * 500;
			const post = openPostFrom(ctx, { shopId, category, template, extraWage, shop: fields });
			posts.push(await createPost(ctx, holder, { ...post, ...(holder === ownerId && OWN_POST) }));
		}
	}
	return posts;
}
