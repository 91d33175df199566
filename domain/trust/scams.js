import { readLetters } from "./letters.js";
import { DENIAL_AFTER, DENIAL_WITHIN, LURES, MESSENGERS, PATTERNS } from "./scamPatterns.js";

/** Pay above this many times the going rate is held. */
const PAY_MULTIPLE = 3;

/** A pattern's own jamo are brought to the form that `readLetters` gives them. */
const compile = (patterns) =>
	patterns.map((pattern) => ({
		isWord: pattern.startsWith("^"),
		finder: new RegExp(pattern.replace(/^\^/, "").normalize("NFKC"), "g"),
	}));

const RULES = Object.entries(PATTERNS).map(([rule, patterns]) => [rule, compile(patterns)]);
const [FIND_MESSENGERS, FIND_LURES] = [MESSENGERS, LURES].map(compile);

function phrasesIn({ letters, startsWord, asTyped }, patterns) {
	const phrases = patterns.flatMap(({ finder, isWord }) =>
		[...letters.matchAll(finder)]
			.filter(({ index }) => !isWord || startsWord(index))
			.filter(({ 0: found }) => !DENIAL_WITHIN.test(found))
			.filter(({ 0: found, index }) => !DENIAL_AFTER.test(letters.slice(index + found.length)))
			.map(({ 0: found, index }) => asTyped(index, index + found.length)),
	);
	const distinct = [...new Set(phrases)];
	return distinct.filter((one) => !distinct.some((other) => other !== one && other.includes(one)));
}

/** The `{ rule, phrase }`s that make some texts look like a scam, each phrase as it was typed. */
export function findScamSigns(...texts) {
	const read = texts.filter(Boolean).map(readLetters);
	const find = (patterns) => [...new Set(read.flatMap((text) => phrasesIn(text, patterns)))];
	const [messengers, lures] = [FIND_MESSENGERS, FIND_LURES].map(find);
	const isLured = messengers.length > 0 && lures.length > 0;
	return [
		...RULES.map(([rule, patterns]) => [rule, find(patterns)]),
		["messenger_lure", isLured ? [...lures, ...messengers] : []],
	].flatMap(([rule, phrases]) => phrases.map((phrase) => ({ rule, phrase })));
}

export const scamSignsOfPost = (post) =>
	findScamSigns(post.title, post.description, post.monthlyPayNote, post.eventName);

export const scamSignsOfShop = (shop) =>
	findScamSigns(shop.name, shop.intro, shop.hours, shop.directions, shop.addressText);

/** `usualWage` is the going rate, or the minimum wage where there is none. */
export const scamSignsOfPay = (hourlyWage, usualWage) =>
	hourlyWage > PAY_MULTIPLE * usualWage ? [{ rule: "high_pay", phrase: String(hourlyWage) }] : [];
