// This file holds the rules of keyword search. Migration 030 folds a post's text in SQL exactly as
// `foldText` does here, and the two must stay the same.
import { TRADE_LABELS } from "../trade/labels.js";

export const KEYWORDS_MAX = 50;

const SPACES = /[\t-\r \u0085\u1680\u200b\u2028\u2029\u2060\ufeff]/g;
/**
 * The capitals are listed because a database's own lower-casing depends on how it was set up.
 * Accented letters need no entry, since NFKD has already split off their accents.
 */
const CAPITALS = /[A-ZÆÐØÞĐŁŒΑ-ΡΣ-ΩА-Я]/g;

/**
 * Folds text for searching, so that case, Unicode form, letter width and spaces make no difference.
 */
export const foldText = (text) =>
	text
		.normalize("NFKD")
		.replace(SPACES, "")
		.replace(CAPITALS, (capital) => capital.toLowerCase())
		.normalize("NFC");

const FOLDED_LABELS = Object.values(TRADE_LABELS)
	.flatMap(({ category, specialty }) => [...Object.entries(category), ...Object.entries(specialty)])
	.map(([trade, label]) => ({ trade, label: foldText(label) }));

const tradesCalled = (word) => [
	...new Set(FOLDED_LABELS.filter(({ label }) => label.includes(word)).map(({ trade }) => trade)),
];

/** Each `word` of a search, with the `trades` (categories and specialties) whose label holds it. */
export const keywordsOf = (typed = "") =>
	[...new Set(typed.split(/\s+/).map(foldText))]
		.filter(Boolean)
		.map((word) => ({ word, trades: tradesCalled(word) }));

/** Whether every typed word occurs in a post's title, shop name, description or trade label. */
export function hasKeywords(post, typed) {
	const keywords = keywordsOf(typed);
	if (keywords.length === 0) return true;
	const text = [post.title, post.shopName, post.description].map(foldText).join(" ");
	return keywords.every(
		({ word, trades }) =>
			text.includes(word) || trades.includes(post.category) || trades.includes(post.specialty),
	);
}
