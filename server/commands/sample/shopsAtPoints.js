import { randomUUID } from "node:crypto";
import {
	closingTime,
	coveredWeekdays,
	distanceBetween,
	MAX_SHOPS,
	TEMPLATES,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { columnsFromShop } from "../../features/posts/post.js";
import { addBystander } from "./accounts.js";
import { openPostFrom } from "./shops.js";

const ROWS_AN_INSERT = 2000;
const OWN_SHOPS = 3;

const columnOf = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/**
 * Inserts rows in batches. Each batch travels as one JSON parameter, which is far faster than a
 * parameter for each value.
 */
async function insertAll(ctx, table, rows) {
	const fields = Object.keys(rows[0]);
	const names = fields.map(columnOf);
	const columns = sql.join(names.map((name) => sql.id(name)));
	for (let from = 0; from < rows.length; from += ROWS_AN_INSERT) {
		const batch = rows
			.slice(from, from + ROWS_AN_INSERT)
			.map((row) => Object.fromEntries(fields.map((field, at) => [names[at], row[field]])));
		await sql`insert into ${sql.id(table)} (${columns}) select ${columns}
			from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(batch)}::json)`.execute(
			ctx.db,
		);
	}
}

/** Gives the columns of a post for each long-term template. Other posts would close within days. */
function lastingPosts(ctx, shopId) {
	const now = ctx.clock.now();
	return Object.entries(TEMPLATES).flatMap(([category, templates]) =>
		templates
			.filter(({ period }) => period === "long")
			.map((template, index) => {
				const post = openPostFrom(ctx, { shopId, category, template, extraWage: 700 * index });
				return {
					...post,
					weekdays: post.weekdays ?? coveredWeekdays(post),
					weekdaysChosen: post.weekdays !== null,
					createdAt: now,
					publishedAt: now,
					closesAt: closingTime(post, now),
				};
			}),
	);
}

/**
 * Adds one shop and one open post at each point, and gives the posts. The three nearest shops
 * belong to `ownerId`.
 */
export async function addShopsAtPoints(ctx, ownerId, near, points) {
	const nearestFirst = points
		.map((point) => ({ point, metres: distanceBetween(near, point) }))
		.sort((a, b) => a.metres - b.metres);
	const shops = [];
	let holder = ownerId;
	for (const [index, { point }] of nearestFirst.entries()) {
		if (index % MAX_SHOPS === OWN_SHOPS) holder = await addBystander(ctx, "owner", "사장");
		shops.push({
			...point,
			id: randomUUID(),
			ownerId: holder,
			name: `샘플 가게 ${index + 1}호점`,
			category: "restaurant",
			addressText: `샘플로 ${index + 1}`,
			promoted: index % 5 === 0,
			createdAt: ctx.clock.now(),
		});
	}
	const kinds = lastingPosts(ctx, shops[0].id);
	const posts = shops.map((shop, index) => ({
		...kinds[index % kinds.length],
		...columnsFromShop(shop, kinds[index % kinds.length]),
		id: randomUUID(),
		shopId: shop.id,
	}));
	await insertAll(ctx, "shops", shops);
	await insertAll(ctx, "posts", posts);
	return posts;
}
