// This file searches posts by keyword. A rare word is quickest to find through migration 030's
// index of letter pairs, and a common one by reading outward from the origin until the page is
// full.
import { sql } from "kysely";
import { defineStatement } from "../../platform/database/statement.js";
import { AREA_PARAMETERS, boxOf } from "../../platform/nearby.js";

const SAMPLE = 300;
/**
 * A post that is found by position needs a look-up of its text, which costs about as much as two
 * matches from the index of letter pairs.
 */
const LOOK_UP_COST = 2;

export const KEYWORD_PARAMETERS = {
	patterns: "text[]",
	words: "text[]",
	wordTrades: "text[]",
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

const patternOf = ({ word }) => `%${word.replace(/[%_\\]/g, "\\$&")}%`;

/**
 * Turns the result of the domain's `keywordsOf`, within some `categories`, into the values of
 * KEYWORD_PARAMETERS. A word that names a trade also matches that trade's posts, so it goes in
 * `words`. Any other word only has to occur in the text, which `patterns` test far more cheaply.
 */
export function keywordValues(keywords, categories) {
	const tradeWords = keywords.filter(({ trades }) => trades.length > 0);
	return {
		patterns: keywords.filter(({ trades }) => trades.length === 0).map(patternOf),
		words: tradeWords.map(({ word }) => word),
		wordTrades: tradeWords.map(({ trades }) => trades.join()),
		keys: [
			...keywords.map(({ word, trades }) => anyOf([keysOfWord(word), ...trades.map(tradeKey)])),
			...(categories.length > 0 ? [anyOf(categories.map(tradeKey))] : []),
		].join(" & "),
	};
}

/** The SQL form of the domain's `hasKeywords`, for a row of `posts`. */
export const hasWords = ({ patterns, words, wordTrades }) => sql`(
	posts.search_text like all(${patterns}) and (cardinality(${words}) = 0 or not exists (
		select from generate_subscripts(${words}, 1) place
		where strpos(posts.search_text, (${words})[place]) = 0
			and not string_to_array((${wordTrades})[place], ',') && array[posts.category, posts.specialty])))`;

const between = (table, { south, north, west, east }) => sql`
	${sql.ref(`${table}.lat`)} between ${south} and ${north}
	and ${sql.ref(`${table}.lng`)} between ${west} and ${east}`;

const isNear = (circle) => between("posts", boxOf(circle, circle.radiusM));

/**
 * The same as `hasWords`, for a post that was found through an index by position. Its text is read
 * only if it passes every other filter.
 */
export const lookUpWords = (given) => sql`(
	select (select ${hasWords(given)} from posts where posts.id = met.id) from (select posts.id) met)`;

/** Runs the select from `build(source)` over the posts that the index of letter pairs finds. */
export const amongMatches = (given, where, build) => sql`
	with matches as materialized (
		select id, lat, lng, created_at from (
			select * from posts
			where status = 'open' and search_keys(search_text, category, specialty) @@ ${given.keys} offset 0
		) posts where ${isNear(given)} and ${where} and ${hasWords(given)})
	${build({ table: "matches", where: sql`true`, box: between })}`;

/**
 * Builds a query, `(ctx, values) => sample`, over a few hundred posts. For each category it counts
 * the posts that hold the words, those that are near and pass the other filters, and those that do
 * both.
 */
export const defineSample = (filterParameters, passing) =>
	defineStatement(
		{ ...AREA_PARAMETERS, ...filterParameters, ...KEYWORD_PARAMETERS },
		// Ids are random, so the lowest ones are a fair sample.
		(given) => sql`
			select category, count(*) filter (where matches) as matching, count(*) filter (where near) as near,
				count(*) filter (where matches and near) as hits,
				(select reltuples from pg_class where oid = 'posts'::regclass) as posts
			from (
				select category, status = 'open' and ${hasWords(given)} as matches,
					${isNear(given)} and ${passing(given)} as near
				from (select * from posts order by id limit ${sql.lit(SAMPLE)}) posts offset 0) sampled
			group by category`,
	);

/**
 * Judges from a sample, within some `categories`, how to run a keyword search. `isRare` says that
 * the index of letter pairs is the quicker way to find `wanted` matches, and `share` is the
 * fraction of nearby posts that match. A wrong guess slows the search but never changes its answer.
 */
export function judgeRarity(sample, categories, wanted) {
	const rows = sample.filter((row) => categories.length === 0 || categories.includes(row.category));
	const [matching, near, hits] = ["matching", "near", "hits"].map((tally) =>
		rows.reduce((sum, row) => sum + row[tally], 0),
	);
	const hitsInAll = (hits * Math.max(sample[0]?.posts ?? 0, SAMPLE)) / SAMPLE;
	const readByPosition = near * Math.min(1, wanted / hitsInAll);
	return { isRare: matching <= readByPosition * LOOK_UP_COST, share: (hits + 1) / (near + 1) };
}
