// These are values that no field expects. They are JSON text, since `1e999` cannot be written
// otherwise.
import fc from "fast-check";

const cursorOf = (json) => Buffer.from(json).toString("base64url");
const UNKNOWN_ID = "7f3a1c52-9b1e-4c6d-8a20-5d4e3f2b1a09";

const TEXTS = [
	...[
		"",
		" ",
		"\0",
		"a\0b",
		"\ud800",
		"가\udc00나",
		"가".repeat(1500),
		"%",
		"'",
		"\\",
		",",
		"a,,b",
	],
	...["__proto__", "constructor", "NaN", "Infinity", "1e999", "-1", "0.5", "9".repeat(30)],
	...["0000-00-00", "0000-01-01", "2027-02-30", "9999-12-31", "0000-01", "9999-12", "24:60"],
	...[UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), `${UNKNOWN_ID}\0`, UNKNOWN_ID.slice(1)],
	...[
		"null",
		"[]",
		`[1e14,"${UNKNOWN_ID}"]`,
		`[1e300,"${UNKNOWN_ID}"]`,
		`[1e-320,1e14,"${UNKNOWN_ID}"]`,
		`[-1e308,1e308,0,"${UNKNOWN_ID}"]`,
		'{"afterSeq":2147483647}',
		'{"beforeSeq":-2147483648}',
	].map(cursorOf),
];

const OTHERS = [
	...["null", "true", "[]", "{}", '{"toString":1,"valueOf":1}', '{"length":1e9}'],
	...[
		"0",
		"-0",
		"-1",
		"0.5",
		"1e-320",
		"32768",
		"2147483648",
		"9007199254740993",
		"1e308",
		"1e999",
	],
	`${"[".repeat(1000)}${"]".repeat(1000)}`,
	`${'{"a":'.repeat(1000)}1${"}".repeat(1000)}`,
];

export const MALFORMED = [...TEXTS.map((text) => JSON.stringify(text)), ...OTHERS];

const single = fc.constantFrom(...MALFORMED);

/** Draws a malformed value, either bare or inside a list or a resume's experience. */
export const malformedJson = fc.oneof(
	{ weight: 8, arbitrary: single },
	single.map((json) => `[${json}]`),
	single.map((json) => `[{"shop":${json},"role":"홀","months":1}]`),
);

/** Encodes such a value for a URL. A lone surrogate is sent as bytes that are invalid in UTF-8. */
export function inAddress(json) {
	const text = json.startsWith('"') ? JSON.parse(json) : json;
	return text.isWellFormed() ? encodeURIComponent(text) : "%ED%A0%80";
}
