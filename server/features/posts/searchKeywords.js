// The keywords of a job search. A rare word is quickest to find through migration 030's index of
// letter pairs, and a common one by reading outward from the origin until the page is full.
import { sql } from "kysely";
import { defineStatement } from "../../platform/database/statement.js";
import { AREA_PARAMETERS, boxOf } from "../../platform/nearby.js";

const SAMPLE = 300;
/** A post met by position costs a look-up of its text, which is about two reads through the index. */
const LOOK_UP_COST = 2;

export const KEYWORD_PARAMETERS = {
	words: "text[]",
	wordTrades: "text[]",
	categories: "text[]",
	keys: "tsquery",
};

const quoted = (key) => `'${key.replace(/['\\]/g, "\\$&")}'`;
const tradeKey = (trade) => quoted(`trade ${trade}`);
const anyOf = (queries) => `(${queries.join(" | ")})`;

function keysOfWord(word) {
	const letters = [...word];
	if (letters.length === 1) return `${quoted(word)}:*`;
	return letters
		.slice(1)
		.map((letter, index) => quoted(letters[index] + letter))
		.join(" & ");
}

/** The values of KEYWORD_PARAMETERS, for the domain's `keywordsOf` within some `categories`. */
export const keywordValues = (keywords, categories) => ({
	words: keywords.map(({ word }) => word),
	wordTrades: keywords.map(({ trades }) => trades.join()),
	categories: categories.length > 0 ? categories : null,
	keys: [
		...keywords.map(({ word, trades }) => anyOf([keysOfWord(word), ...trades.map(tradeKey)])),
		...(categories.length > 0 ? [anyOf(categories.map(tradeKey))] : []),
	].join(" & "),
});

/** The domain's `hasKeywords`, for a row of `posts`. */
const hasWords = ({ words, wordTrades }) => sql`not exists (
	select from generate_subscripts(${words}, 1) place
	where strpos(posts.search_text, (${words})[place]) = 0
		and not string_to_array((${wordTrades})[place], ',') && array[posts.category, posts.specialty])`;

const between = (table, { south, north, west, east }) => sql`
	${sql.ref(`${table}.lat`)} between ${south} and ${north}
	and ${sql.ref(`${table}.lng`)} between ${west} and ${east}`;

const isNear = (circle) => between("posts", boxOf(circle, circle.radiusM));

/** The same for a post met in an index by position, whose text is read only if all else passes. */
export const lookUpWords = (given) => sql`(
	select (select ${hasWords(given)} from posts where posts.id = met.id) from (select posts.id) met)`;

/** `build(source)`'s select, over the posts that the index of letter pairs finds. */
export const amongMatches = (given, where, build) => sql`
	with matches as materialized (
		select id, lat, lng, created_at from (
			select * from posts
			where status = 'open' and search_keys(search_text, category, specialty) @@ ${given.keys} offset 0
		) posts where ${isNear(given)} and ${where} and ${hasWords(given)})
	${build({ table: "matches", where: sql`true`, box: between })}`;

/**
 * Gives `(ctx, values, wanted) => { isRare, share }`, judged from a sample: whether the index is the
 * quicker way to `wanted` matches, and the share of nearby posts that match. It never changes an answer.
 */
export function defineRarity(filterParameters, passing) {
	// Ids are random, so the lowest ones are a fair sample.
	const sample = defineStatement(
		{ ...AREA_PARAMETERS, ...filterParameters, ...KEYWORD_PARAMETERS },
		(given) => sql`
			select count(*) filter (where matches) as matching, count(*) filter (where near) as near,
				count(*) filter (where matches and near) as hits,
				(select reltuples from pg_class where oid = 'posts'::regclass) as posts
			from (
				select status = 'open' and (${given.categories} is null or category = any(${given.categories}))
					and ${hasWords(given)} as matches,
					${isNear(given)} and ${passing(given)} as near
				from (select * from posts order by id limit ${sql.lit(SAMPLE)}) posts offset 0) sampled`,
	);
	return async (ctx, values, wanted) => {
		const [{ matching, near, hits, posts }] = await sample(ctx, values);
		const hitsInAll = (hits * Math.max(posts, SAMPLE)) / SAMPLE;
		const readByPosition = near * Math.min(1, wanted / hitsInAll);
		return { isRare: matching <= readByPosition * LOOK_UP_COST, share: (hits + 1) / (near + 1) };
	};
}
