// Text as the scam rules read it: only its letters and digits, each traced to where it was typed.

const LOOK_ALIKES = Object.fromEntries(
	[..."аеорстухкміαεοτıℓ"].map((letter, at) => [letter, "aeopctyxkmiaeotil"[at]]),
);

/** A syllable typed as loose jamo ("ㄹㅔ", "ㅌㅗㅇ") is one unit. */
const UNIT = /[ㄱ-ㅎ][ㅏ-ㅣ](?:[ㄱㄴㄹㅁㅂㅅㅇ](?![ㅏ-ㅣ]))?|./gsu;
const FINALS = { ㄱ: "ᆨ", ㄴ: "ᆫ", ㄹ: "ᆯ", ㅁ: "ᆷ", ㅂ: "ᆸ", ㅅ: "ᆺ", ㅇ: "ᆼ" };

/** Hangul's fillers and its lone strokes count as letters, yet serve only as padding. */
const NOT_A_LETTER = /[^\p{L}\p{N}]|[\u115f\u1160\u1173\u1175\u119e]/gu;

/** Only a polite ending closes a sentence, or a dot inside a word would split it. */
const SENTENCE_END = /[요다죠][.!?\n]/;

const lettersOf = (unit) =>
	unit
		.replace(/(?<=[ㅏ-ㅣ])./, (final) => FINALS[final])
		.normalize("NFKC")
		.toLowerCase()
		.replace(NOT_A_LETTER, "")
		.replace(/./gu, (letter) => LOOK_ALIKES[letter] ?? letter);

/** `letters` has a "|" after each sentence. The functions take positions in `letters`. */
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
