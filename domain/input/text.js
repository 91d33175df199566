// U+2800, the blank braille cell, draws nothing but is not classed as ignorable.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

/** Text as it is stored and counted: NFC, "\n" line ends, trimmed, and "" if nothing shows. */
export function cleanText(typed) {
	const text = typed.normalize("NFC").replace(/\r\n?/g, "\n").trim();
	return VISIBLE.test(text) ? text : "";
}

/** The length that limits apply to: code points of the clean text. */
export const textLength = (typed) => [...cleanText(typed)].length;
