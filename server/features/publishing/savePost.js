import {
	addDays,
	chosenFieldsOf,
	closingTime,
	coveredWeekdays,
	koreanDate,
	postRecord,
	settledPay,
	wageFloor,
	withPayType,
	workingWeekdays,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { lockNamed } from "../../platform/locks.js";
import { commonRefusals } from "../../platform/refusals.js";
import { screenPost } from "../screening/screen.js";
import { ownShop } from "../shops/shop.js";
import { updateAnnouncement } from "./announce.js";
import { refreshActivity } from "../posts/activity.js";
import { refreshCandidates } from "../posts/audience.js";
import {
	columnsFromShop,
	expireOffersOf,
	isOpenOrHeld,
	ownPost,
	POST_COLUMNS,
	presentPost,
} from "../posts/post.js";
import { refusals } from "./refusals.js";

const MAX_OPEN_POSTS = 200;

/**
 * Work may already be under way when it is posted, but a start this long ago is taken for a slip,
 * such as typing last year.
 */
const MOST_DAYS_UNDER_WAY = 30;

/**
 * A same-day post covers only its start date. Any other post works on every weekday within its
 * dates, unless the owner chose some.
 */
function scheduleColumns(post) {
	const isSameDay = post.period === "same_day";
	const weekdaysChosen = !isSameDay && post.weekdays !== null;
	return {
		endDate: isSameDay ? post.endDate && post.startDate : post.endDate,
		weekdays: weekdaysChosen ? post.weekdays : coveredWeekdays(post),
		weekdaysChosen,
	};
}

function assertMayBeOpen(ctx, post, { shop, before }) {
	const now = ctx.clock.now();
	const today = koreanDate(now);
	if (post.period === "same_day" && post.startDate !== today) {
		// Last night's post may still be edited or reopened while its shift runs past midnight.
		const isLastNights =
			before?.publishedAt && before.startDate === post.startDate && post.startDate < today;
		if (!isLastNights) throw refusals.same_day_not_today();
	}
	const floor = wageFloor(post, today, ctx.settings.rates);
	if (post.hourlyWage < floor) throw refusals.wage_below_minimum(post, shop, floor);
	if (post.closesAt <= now)
		throw refusals[before?.status === "closed" ? "invalid_transition" : "already_ended"](post);
	const isNewStart = !before?.publishedAt || before.startDate !== post.startDate;
	if (isNewStart && post.startDate < addDays(today, -MOST_DAYS_UNDER_WAY))
		throw refusals.started_long_ago();
}

async function assertRoomToOpen(ctx, ownerId) {
	// Without the lock, simultaneous requests would each see room for one more post.
	await lockNamed(ctx, `open posts ${ownerId}`);
	const { open } = await ctx.db
		.selectFrom("posts")
		.select(sql`count(*)`.as("open"))
		.where("ownerId", "=", ownerId)
		.where(isOpenOrHeld(ctx))
		.executeTakeFirst();
	if (open >= MAX_OPEN_POSTS) throw refusals.too_many_open_posts(MAX_OPEN_POSTS);
}

/**
 * Checks a post against the rules, and stores it with `write(columns)`. For an edit, `before` is
 * the post as it was.
 */
async function storePost(ctx, { shop, fields, before }, write) {
	const opens = fields.status === "open";
	const publishedAt = before?.publishedAt ?? (opens ? ctx.clock.now() : null);
	if (publishedAt && fields.status === "draft") throw commonRefusals.invalid_transition();

	if (fields.status !== "closed" && workingWeekdays(fields).length === 0)
		throw refusals.no_working_day();

	const columns = {
		...fields,
		...scheduleColumns(fields),
		...settledPay(fields, shop),
		...columnsFromShop(shop, fields),
		publishedAt,
		closesAt: publishedAt && closingTime(fields, publishedAt),
	};
	if (opens) assertMayBeOpen(ctx, columns, { shop, before });
	if (opens && before?.status !== "open") await assertRoomToOpen(ctx, shop.ownerId);

	let post = presentPost(ctx, await write(columns).returning(POST_COLUMNS).executeTakeFirst());
	if (publishedAt && (await screenPost(ctx, post)))
		post = await ownPost(ctx, shop.ownerId, post.id);
	if ([before?.status, post.status].includes("closed")) await expireOffersOf(ctx, [post.id]);
	await updateAnnouncement(ctx, before, post);
	if (before?.publishedAt) {
		await refreshCandidates(ctx, sql`id = ${post.id}`);
		await refreshActivity(ctx, sql`id = ${post.id}`);
	}
	return post;
}

export const createPost = (ctx, ownerId, fields) =>
	transact(ctx, async (ctx) => {
		const shop = await ownShop(ctx, ownerId, fields.shopId);
		return storePost(ctx, { shop, fields }, (columns) =>
			ctx.db.insertInto("posts").values({ ...columns, createdAt: ctx.clock.now() }),
		);
	});

export const changePost = (ctx, ownerId, id, changes) =>
	transact(ctx, async (ctx) => {
		// The shop is locked before the post, as when a shop changes, so the two cannot deadlock.
		const { shopId } = await ownPost(ctx, ownerId, id);
		const shop = await ownShop(ctx, ownerId, changes.shopId ?? shopId);
		const before = await ownPost(ctx, ownerId, id, { lock: true });
		const fields = postRecord.merge(chosenFieldsOf(before), withPayType(changes, before));
		return storePost(ctx, { shop, fields, before }, (columns) =>
			ctx.db.updateTable("posts").set(columns).where("id", "=", id),
		);
	});
