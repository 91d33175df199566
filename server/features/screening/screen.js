// Each save of a published post or of a shop passes through here, in the same transaction.
import {
	koreanDate,
	scamSignsOfPay,
	scamSignsOfPost,
	scamSignsOfShop,
	wageFloor,
} from "@local-part-time-job/domain";
import { wageBenchmark } from "../hiring/goingRate.js";
import { findHold, liftHold, placeHold } from "../holds/holds.js";
import { closeReviews, openReview, reviewsOf, tellAuthor } from "./reviews.js";

const GOING_RATE_KM = 3;

async function paySigns(ctx, post) {
	const minimum = wageFloor(post, koreanDate(ctx.clock.now()), ctx.settings.rates);
	// A going rate is never below the minimum wage, so pay that is ordinary beside the minimum needs
	// no query.
	if (scamSignsOfPay(post.hourlyWage, minimum).length === 0) return [];
	const { lat, lng, category } = post;
	const { median } = await wageBenchmark(ctx, { lat, lng, category, radiusKm: GOING_RATE_KM });
	return scamSignsOfPay(post.hourlyWage, median ?? minimum);
}

const keyOf = ({ rule, phrase }) => `${rule} ${phrase}`;

/** Words that an operator has let through do not hold the same record again. */
async function withoutReleased(ctx, target, signs) {
	if (signs.length === 0) return signs;
	const released = await reviewsOf(ctx, target).where("outcome", "=", "released").execute();
	const cleared = new Set(released.flatMap((review) => review.findings.map(keyOf)));
	return signs.filter((sign) => !cleared.has(keyOf(sign)));
}

/**
 * Places or lifts the scam rules' hold on a target, and says whether it did either. It never
 * changes a hold that an operator placed.
 */
async function screen(ctx, target, signs) {
	const hold = await findHold(ctx, target.type, target.id);
	if (hold?.reason) return false;
	const findings = await withoutReleased(ctx, target, signs);
	if (findings.length > 0) {
		await placeHold(ctx, target.type, target.id, { authorId: target.authorId, findings });
		await openReview(ctx, "hold", target, { excerpt: target.label, findings });
		if (!hold) await tellAuthor(ctx, target, "held");
		return !hold;
	}
	if (!hold) return false;
	await liftHold(ctx, target.type, target.id);
	await closeReviews(ctx, target, ["hold"], "mended");
	return true;
}

export async function screenPost(ctx, post) {
	const target = { type: "post", id: post.id, authorId: post.ownerId, label: post.title };
	return screen(ctx, target, [...scamSignsOfPost(post), ...(await paySigns(ctx, post))]);
}

export function screenShop(ctx, shop) {
	const target = { type: "shop", id: shop.id, authorId: shop.ownerId, label: shop.name };
	return screen(ctx, target, scamSignsOfShop(shop));
}
