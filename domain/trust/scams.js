import { readLetters } from "./letters.js";
import { bankDetails } from "./signs/bankDetails.js";
import { cashCourier } from "./signs/cashCourier.js";
import { hostessWork } from "./signs/hostessWork.js";
import { messengerLure } from "./signs/messengerLure.js";
import { upfrontMoney } from "./signs/upfrontMoney.js";
import { DENIAL_AFTER } from "./signs/words.js";

/** A post is held if its pay is more than this many times the going rate. */
const PAY_MULTIPLE = 3;

/** Adverts often run on without ending a sentence, so a clause is also limited in letters. */
const CLAUSE_LETTERS = 30;

/**
 * Compiles patterns, bringing their jamo to the form that `readLetters` gives. A pattern that
 * starts with "^" matches only at the start of a word.
 */
const compile = (patterns) =>
	patterns.map((pattern) => ({
		isWord: pattern.startsWith("^"),
		finder: new RegExp(pattern.replace(/^\^/, "").normalize("NFKC"), "g"),
	}));

/**
 * Each rule has words that are a sign `alone`, and combinations of word classes. A combination is a
 * sign only when a word of every class occurs, either within one clause (`inClause`) or anywhere in
 * the advert (`inAdvert`).
 */
const RULES = Object.entries({
	upfront_money: upfrontMoney,
	bank_details: bankDetails,
	hostess_work: hostessWork,
	cash_courier: cashCourier,
	messenger_lure: messengerLure,
}).map(([rule, { alone, inClause, inAdvert }]) => ({
	rule,
	inClause: inClause.map((classes) => classes.map(compile)),
	inAdvert: [[alone], ...inAdvert].map((classes) => classes.map(compile)),
}));

/** Finds where the words of a class occur in a text, leaving out any that a denial follows. */
const hitsIn = (text, words) =>
	words.flatMap(({ finder, isWord }) =>
		[...text.letters.matchAll(finder)]
			.map(({ 0: found, index }) => ({ text, from: index, to: index + found.length }))
			.filter(({ from }) => !isWord || text.startsWord(from))
			.filter(({ to }) => !DENIAL_AFTER.test(text.letters.slice(to))),
	);

/** Gives the hits of each class, or an empty list if any class has none. */
function hitsOfEach(texts, classes) {
	const found = [];
	for (const words of classes) {
		const hits = texts.flatMap((text) => hitsIn(text, words));
		if (hits.length === 0) return [];
		found.push(hits);
	}
	return found;
}

function shareClause(one, other) {
	const [from, to] = [Math.min(one.to, other.to), Math.max(one.from, other.from)];
	return to - from <= CLAUSE_LETTERS && !one.text.letters.slice(from, to).includes("|");
}

/**
 * Gives each hit of the first class that shares a clause with a hit of every other class, together
 * with those hits.
 */
function hitsInClause(text, classes) {
	const [leads = [], ...others] = hitsOfEach([text], classes);
	return leads.flatMap((lead) => {
		const near = others.map((hits) => hits.find((hit) => shareClause(lead, hit)));
		return near.every(Boolean) ? [lead, ...near] : [];
	});
}

/** A phrase is left out when a longer one contains it. */
function phrasesOf(hits) {
	const distinct = [...new Set(hits.map(({ text, from, to }) => text.asTyped(from, to)))];
	return distinct.filter((one) => !distinct.some((other) => other !== one && other.includes(one)));
}

/**
 * Finds the phrases that make some texts look like a scam, each as `{ rule, phrase }` with the
 * phrase as it was typed.
 */
export function findScamSigns(...texts) {
	const read = texts.filter(Boolean).map(readLetters);
	return RULES.flatMap(({ rule, inClause, inAdvert }) =>
		phrasesOf([
			...inAdvert.flatMap((classes) => hitsOfEach(read, classes).flat()),
			...inClause.flatMap((classes) => read.flatMap((text) => hitsInClause(text, classes))),
		]).map((phrase) => ({ rule, phrase })),
	);
}

export const scamSignsOfPost = (post) =>
	findScamSigns(post.title, post.description, post.monthlyPayNote, post.eventName);

export const scamSignsOfShop = (shop) =>
	findScamSigns(shop.name, shop.intro, shop.hours, shop.directions, shop.addressText);

/** `usualWage` is the going rate, or the minimum wage where there is none. */
export const scamSignsOfPay = (hourlyWage, usualWage) =>
	hourlyWage > PAY_MULTIPLE * usualWage ? [{ rule: "high_pay", phrase: String(hourlyWage) }] : [];
