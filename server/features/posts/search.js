// This file holds the Home screen's searches. They are the server's busiest queries, so each is
// compiled only once for each index.
import { CATEGORIES, keywordsOf, POST_COUNT_CAP, tradesWanted } from "@local-part-time-job/domain";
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
import { PIN_CAP, pinsOf } from "../../platform/pins.js";
import { commonRefusals } from "../../platform/refusals.js";
import { ifSignedIn } from "../../platform/sessions.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpenAt } from "./post.js";
import { chooseIndex, INDEXES } from "./searchIndexes.js";
import {
	amongMatches,
	defineSample,
	hasWords,
	judgeRarity,
	KEYWORD_PARAMETERS,
	keywordValues,
	lookUpWords,
} from "./searchKeywords.js";
import { bitsOf, bitsRuledOut, KIND_BITS } from "./searchTraits.js";

const FILTER_PARAMETERS = {
	viewerId: "uuid",
	now: "timestamptz",
	ruledOut: "int",
	minWage: "int",
	narrowed: "int",
	specialties: "text[]",
};

/**
 * The SQL form of the domain's `passesFilters`, without the keywords, limited to the posts that the
 * viewer may see.
 */
const passing = ({ viewerId, now, ruledOut, minWage, narrowed, specialties }) => sql`
	traits & ${ruledOut} = 0 and hourly_wage >= ${minWage}
	and (traits & ${narrowed} = 0 or specialty = any(${specialties}))
	and ${isOpenAt(now)} and ${notBlocked(viewerId, "posts.ownerId")}`;

/**
 * Turns filters into the values of FILTER_PARAMETERS and of any keywords. It also picks the `index`
 * by position that suits them, and the `lanes` to read in it.
 */
async function planSearch(ctx, viewer, filters) {
	const { categories, narrowed, specialties } = tradesWanted(filters);
	const ruledOut = bitsRuledOut({ ...filters, category: categories });
	const minWage = filters.minWage ?? 0;
	const isAllNarrowed = narrowed.length > 0 && narrowed.length === categories.length;
	const { index, lanes, share } = await chooseIndex(ctx, {
		ruledOut,
		minWage,
		specialties: isAllNarrowed ? specialties : null,
	});
	const now = ctx.clock.now().toISOString();
	const values = {
		viewerId: viewer?.id,
		session: viewer?.session,
		now,
		ruledOut,
		minWage,
		narrowed: bitsOf(narrowed),
		specialties,
		lanes,
	};
	if (filters.q) Object.assign(values, keywordValues(keywordsOf(filters.q), categories));
	return { index, share, categories, values };
}

/**
 * Whether a search has filters besides category and period, which the lanes settle. If it has, a
 * post's text is looked up only after it passes them. If not, every post that is met must be read,
 * and going straight from the index to the table saves a third of the time.
 */
const hasFinerFilters = ({ ruledOut, minWage, narrowed }) =>
	(ruledOut & ~KIND_BITS) !== 0 || minWage > 0 || narrowed !== 0;

const sampleRows = defineSample(FILTER_PARAMETERS, passing);
const sampleFor = async (ctx, viewer, filters) =>
	sampleRows(ctx, { ...circleAround(filters), ...(await planSearch(ctx, viewer, filters)).values });

/**
 * Builds a search, `(ctx, viewer, filters, sample) => rows`, that runs on the index which suits
 * the filters. `wantedBy` says after how many matches the search stops. A search by keyword needs a
 * sample of posts, and takes one itself if it is given none.
 */
function defineSearch({ parameters, valuesOf, wantedBy }, build) {
	const types = { ...parameters, ...FILTER_PARAMETERS };
	const wordTypes = { ...types, ...KEYWORD_PARAMETERS };
	const byPosition = (types, where) =>
		new Map(
			INDEXES.map((index) => [
				index,
				defineStatement({ ...types, lanes: index.type }, (given) =>
					build(given, { table: "posts", where: where(given), box: index.box(given.lanes) }),
				),
			]),
		);
	const withNoWords = byPosition(types, passing);
	const withCommonWords = byPosition(
		wordTypes,
		(given) => sql`${passing(given)} and ${hasWords(given)}`,
	);
	const withCommonWordsLast = byPosition(
		wordTypes,
		(given) => sql`${passing(given)} and ${lookUpWords(given)}`,
	);
	const withRareWords = defineStatement(wordTypes, (given) =>
		amongMatches(given, passing(given), (source) => build(given, source)),
	);

	return async (ctx, viewer, filters, sample) => {
		const { index, share, categories, values } = await planSearch(ctx, viewer, filters);
		const run = (statement, share) =>
			statement(ctx, Object.assign(valuesOf(filters, share), values));
		if (!filters.q) return run(withNoWords.get(index), share);

		sample ??= await sampleFor(ctx, viewer, filters);
		const words = judgeRarity(sample, categories, wantedBy(filters));
		// With a share of zero, the search reads the whole circle as a single ring.
		if (words.isRare) return run(withRareWords, 0);
		const statements = hasFinerFilters(values) ? withCommonWordsLast : withCommonWords;
		return run(statements.get(index), share * words.share);
	};
}

const wholeArea = (most) => ({
	parameters: AREA_PARAMETERS,
	valuesOf: circleAround,
	wantedBy: () => most,
});

// The trigger `write_list_row` wrote a post's row as JSON when the post was saved, so only its
// distance is added here. Writing the JSON for each search took a third more CPU time.
const rowWithDistance = sql`(select '{"distanceM":' || near.distance || ',' || list_row from posts where id = near.key)`;

const listRows = defineSearch(
	{
		parameters: { ...PAGE_PARAMETERS, session: "text" },
		valuesOf: pageValues,
		wantedBy: ({ limit }) => limit,
	},
	(given, source) => ifSignedIn(given.session, jsonPageOf(given, source, rowWithDistance)),
);

/**
 * Gives one page of open posts by distance, as JSON. The same query confirms the viewer's session,
 * which saves the server's busiest route a round trip.
 */
export async function searchPosts(ctx, viewer, query) {
	const [found] = await listRows(ctx, viewer, query);
	if (!found) throw commonRefusals.unauthorized();
	return found.page;
}

const pinRows = defineSearch(wholeArea(PIN_CAP), pinsOf);

export async function pinPosts(ctx, viewer, query) {
	return (await pinRows(ctx, viewer, query))[0].map;
}

const countRows = defineSearch(
	wholeArea(POST_COUNT_CAP),
	(given, source) => sql`select count(*) from (
		select from ${sql.table(source.table)} where ${inCircle(given, source)} and ${source.where}
		limit (select ${sql.lit(POST_COUNT_CAP)})) counted`,
);

export async function countPosts(ctx, viewer, query) {
	const count = async (filters, sample) => (await countRows(ctx, viewer, filters, sample))[0].count;
	const anyTrade = { ...query, category: [], specialty: [] };
	const sample = query.q && (await sampleFor(ctx, viewer, anyTrade));
	const countOf = async (category) => [
		category,
		await count({ ...anyTrade, category: [category] }, sample),
	];
	const byCategory = Object.fromEntries(await Promise.all(CATEGORIES.map(countOf)));

	// Unless a specialty narrows them, the total is the sum of the chosen categories.
	if (query.specialty?.length > 0) return { total: await count(query), byCategory };
	const chosen = CATEGORIES.filter(
		(category) => !query.category?.length || query.category.includes(category),
	);
	const sum = chosen.reduce((sum, category) => sum + byCategory[category], 0);
	return { total: Math.min(sum, POST_COUNT_CAP), byCategory };
}
