// This file prepares text for the scam rules. It keeps only letters and digits, and remembers where
// each was typed so that a match can be quoted.

const LOOK_ALIKES = Object.fromEntries(
	[..."аеорстухкміαεοτıℓ"].map((letter, at) => [letter, "aeopctyxkmiaeotil"[at]]),
);

/** A syllable typed as loose jamo ("ㄹㅔ", "ㅌㅗㅇ") is one unit. */
const UNIT = /[ㄱ-ㅎ][ㅏ-ㅣ](?:[ㄱㄴㄹㅁㅂㅅㅇ](?![ㅏ-ㅣ]))?|./gsu;
const FINALS = { ㄱ: "ᆨ", ㄴ: "ᆫ", ㄹ: "ᆯ", ㅁ: "ᆷ", ㅂ: "ᆸ", ㅅ: "ᆺ", ㅇ: "ᆼ" };

/** Hangul's fillers and its lone strokes count as letters, yet serve only as padding. */
const NOT_A_LETTER = /[^\p{L}\p{N}]|[\u115f\u1160\u1173\u1175\u119e]/gu;

/**
 * A sentence ends only after a polite ending. If any dot ended one, a dot typed inside a word would
 * hide that word from the rules.
 */
const SENTENCE_END = /[요다죠][.!?\n]/;

const lettersOf = (unit) =>
	unit
		.replace(/(?<=[ㅏ-ㅣ])./, (final) => FINALS[final])
		.normalize("NFKC")
		.toLowerCase()
		.replace(NOT_A_LETTER, "")
		.replace(/./gu, (letter) => LOOK_ALIKES[letter] ?? letter);

/**
 * Gives a text's `letters`, with a "|" after each sentence, and two functions that take positions
 * in `letters` and look back at the text as it was typed.
 */
export function readLetters(typed) {
	const text = typed.normalize("NFC");
	const spans = [];
	let letters = "";
	for (const { 0: unit, index } of text.matchAll(UNIT)) {
		const read = lettersOf(unit) + (SENTENCE_END.test(text.slice(index, index + 2)) ? "|" : "");
		letters += read;
		while (spans.length < letters.length) spans.push([index, index + unit.length]);
	}
	return {
		letters,
		startsWord: (at) => !/\p{L}/u.test(text[spans[at][0] - 1] ?? ""),
		asTyped: (from, to) => text.slice(spans[from][0], spans[to - 1][1]),
	};
}
