// U+2800, the blank braille cell, draws nothing but is not classed as ignorable.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

/**
 * Brings text to the form in which it is stored and counted: NFC, with "\n" line ends, and trimmed.
 * Text with no visible character becomes "".
 */
export function cleanText(typed) {
	const text = typed.normalize("NFC").replace(/\r\n?/g, "\n").trim();
	return VISIBLE.test(text) ? text : "";
}

/** Gives the length that limits apply to, which is the number of code points in the clean text. */
export const textLength = (typed) => [...cleanText(typed)].length;

/**
 * This matches a Korean phone number however it is spaced. It needs a real dialling prefix, so that
 * dates and amounts are not mistaken for numbers.
 */
const PHONE_NUMBER =
	/(?<!\d)(?:(?:\+?82[\s.-]*0?|0)(?:1[016-9]|2|[3-6][1-5]|70|50\d)[\s.)-]*\d{3,4}[\s.-]*|1[568]\d\d-)\d{4}(?!\d)/g;

const plainDigitsAndDashes = (text) =>
	text.replace(/[０-９]/g, (digit) => digit.normalize("NFKC")).replace(/[\u2010-\u2015－ㅡ]/g, "-");

/** Replaces the digits of each phone number in a text with stars. */
export function withoutPhoneNumbers(text) {
	let shown = text;
	for (const { 0: number, index } of plainDigitsAndDashes(text).matchAll(PHONE_NUMBER))
		shown = shown.slice(0, index) + number.replace(/\d/g, "*") + shown.slice(index + number.length);
	return shown;
}
