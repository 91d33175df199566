// Home's searches. Each is compiled once for each index, since they are the server's busiest.
import { CATEGORIES, POST_COUNT_CAP } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { defineStatement } from "../../platform/database/statement.js";
import {
	AREA_PARAMETERS,
	circleAround,
	inCircle,
	jsonPageOf,
	PAGE_PARAMETERS,
	pageValues,
} from "../../platform/nearby.js";
import { pinsOf } from "../../platform/pins.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpenAt } from "./post.js";
import { chooseIndex, INDEXES } from "./searchIndexes.js";
import { bitsRuledOut } from "./searchTraits.js";

const FILTER_PARAMETERS = {
	viewerId: "uuid",
	now: "timestamptz",
	ruledOut: "int",
	minWage: "int",
	specialties: "text[]",
};

const passing = ({ viewerId, now, ruledOut, minWage, specialties }) => sql`
	traits & ${ruledOut} = 0 and hourly_wage >= ${minWage}
	and (${specialties} is null or specialty = any(${specialties}))
	and ${isOpenAt(now)} and ${notBlocked(viewerId, "posts.ownerId")}`;

/** Gives `(ctx, viewerId, filters) => rows`, run on the index that suits the filters. */
function defineSearch(parameters, valuesOf, build) {
	const statementOn = (index) =>
		defineStatement({ ...parameters, ...FILTER_PARAMETERS, lanes: index.type }, (given) =>
			build(given, { table: "posts", where: passing(given), box: index.box(given.lanes) }),
		);
	const statements = new Map(INDEXES.map((index) => [index, statementOn(index)]));

	return (ctx, viewerId, filters) => {
		const search = {
			ruledOut: bitsRuledOut(filters),
			minWage: filters.minWage ?? 0,
			specialties: filters.specialty?.length > 0 ? filters.specialty : null,
		};
		const { index, lanes, share } = chooseIndex(search);
		const now = ctx.clock.now().toISOString();
		return statements.get(index)(
			ctx,
			Object.assign(valuesOf(filters, share), search, { viewerId, now, lanes }),
		);
	};
}

// A post's row was written as JSON when it was saved, so only its distance is added here.
const rowWithDistance = sql`(select '{"distanceM":' || near.distance || ',' || list_row from posts where id = near.key)`;

const listRows = defineSearch(PAGE_PARAMETERS, pageValues, (given, source) =>
	jsonPageOf(given, source, rowWithDistance),
);

/** One page of open posts by distance, as JSON bytes. */
export async function searchPosts(ctx, viewerId, query) {
	const [{ page }] = await listRows(ctx, viewerId, query);
	return Buffer.from(page, "base64");
}

const pinRows = defineSearch(AREA_PARAMETERS, circleAround, pinsOf);

export async function pinPosts(ctx, viewerId, query) {
	return (await pinRows(ctx, viewerId, query))[0];
}

const countRows = defineSearch(
	AREA_PARAMETERS,
	circleAround,
	(given, source) => sql`select count(*) from (
		select from posts where ${inCircle(given, source)} and ${source.where}
		limit (select ${sql.lit(POST_COUNT_CAP)})) counted`,
);

export async function countPosts(ctx, viewerId, query) {
	const count = async (filters) => (await countRows(ctx, viewerId, filters))[0].count;
	const countOf = async (category) => [
		category,
		await count({ ...query, category: [category], specialty: [] }),
	];
	const [total, ...byCategory] = await Promise.all([count(query), ...CATEGORIES.map(countOf)]);
	return { total, byCategory: Object.fromEntries(byCategory) };
}
