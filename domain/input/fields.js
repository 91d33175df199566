// The field types that every schema is built from. Each takes a value as people type it, so
// a form can hand over its raw text and a query string its raw parameters.
import { z } from "zod";
import { isRealDate } from "../time.js";
import { problem } from "./check.js";
import { groupDigits, parseWon } from "./money.js";
import { cleanText } from "./text.js";

/** Applies `read` to strings before `schema` sees them. */
const typed = (read, schema) =>
	z.preprocess((value) => (typeof value === "string" ? read(value) : value), schema);

/** Turns full-width digits and signs into plain ones. */
const narrow = (text) => text.normalize("NFKC").trim();

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

/** Text of at most `max` code points, which may be empty. */
export const freeText = (max) =>
	typed(
		cleanText,
		z
			.string()
			.refine(
				(text) => !UNSTORABLE.test(text),
				problem("쓸 수 없는 문자가 들어 있어요.", "This holds a character that cannot be saved."),
			)
			.refine(
				(text) => [...text].length <= max,
				problem(
					`${groupDigits(max)}자까지 쓸 수 있어요.`,
					`Use at most ${groupDigits(max)} characters.`,
				),
			)
			.meta({ maxLength: max }),
	);

export const requiredText = (max) =>
	freeText(max).refine((text) => text !== "", problem("꼭 입력해 주세요.", "This is required."));

/** Makes a field optional. A value that is left out, null or blank becomes null. */
export const optional = (schema) =>
	typed((text) => (cleanText(text) === "" ? null : text), schema.nullable()).default(null);

function readNumber(text) {
	const plain = narrow(text);
	const isNumber = /^[-+]?(\d{1,3}(,\d{3})+|\d+)(\.\d+)?(e[-+]?\d+)?$/i.test(plain);
	return isNumber ? Number(plain.replaceAll(",", "")) : plain;
}

/** Lets a zod number schema also accept its number as text. */
export const numeric = (schema) => typed(readNumber, schema);

export const wholeNumber = (min, max) => numeric(z.number().int().min(min).max(max));

/** Accepts a whole number of won, as a number or as text such as "10,700원" or "1억 2천". */
export const won = (min, max) =>
	typed((text) => parseWon(text) ?? readNumber(text), z.number().int().min(min).max(max));

export const flag = typed((text) => ({ true: true, false: false })[text] ?? text, z.boolean());

export const id = typed((text) => text.toLowerCase(), z.guid());

export const idParams = z.object({ id });

/**
 * A coordinate that is extremely close to zero becomes zero, since squaring it in a distance would
 * underflow in PostgreSQL.
 */
const degrees = (most) =>
	numeric(
		z
			.number()
			.min(-most)
			.max(most)
			.overwrite((angle) => (Math.abs(angle) < 1e-12 ? 0 : angle)),
	);

export const latitude = degrees(90);

export const longitude = degrees(180);

/** Accepts a list, or text such as "a,b", and drops any repeats. */
export const setOf = (item, { min = 0, max = 50 } = {}) =>
	typed(
		(text) => text.split(",").flatMap((part) => part.trim() || []),
		z.array(item).min(min).max(max),
	).transform((items) => [...new Set(items)]);

/** Accepts days of the week, where 0 is Sunday, and sorts them. */
export const weekdaySet = (options) =>
	setOf(wholeNumber(0, 6), options).transform((days) => days.sort());

const twoDigits = (digits) => digits.padStart(2, "0");

function readDate(text) {
	const plain = narrow(text);
	const match = /^(\d{4}) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)[.일]?$/.exec(plain);
	return match ? `${match[1]}-${twoDigits(match[2])}-${twoDigits(match[3])}` : plain;
}

export const calendarDate = typed(
	readDate,
	z
		.string()
		.min(1)
		.refine(
			isRealDate,
			problem("날짜를 2027-01-31처럼 입력해 주세요.", "Enter a real date, such as 2027-01-31."),
		)
		.meta({ format: "date" }),
);

function readTime(text) {
	const plain = narrow(text);
	const match = /^(\d\d?):(\d\d)(:00)?$/.exec(plain);
	return match ? `${twoDigits(match[1])}:${match[2]}`.replace("24:00", "00:00") : plain;
}

export const clockTime = typed(
	readTime,
	z
		.string()
		.min(1)
		.refine(
			(time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time),
			problem("시간을 18:30처럼 입력해 주세요.", "Enter a time such as 18:30."),
		)
		.meta({ examples: ["18:30"] }),
);

/**
 * These patterns split each kind of Korean number into its groups. A 010 number always has eleven
 * digits, so a dropped digit is caught.
 */
const PHONE_FORMS = [
	/^(010|070)(\d{4})(\d{4})$/,
	/^(02|050\d|01[16-9]|0[3-68]\d)(\d{3,4})(\d{4})$/,
	/^(1[568]\d\d)(\d{4})$/,
];

const phoneGroups = (digits) =>
	PHONE_FORMS.map((form) => form.exec(digits))
		.find(Boolean)
		?.slice(1);

function readPhone(text) {
	const digits = narrow(text)
		.replace(/[\s().\p{Pd}\p{Cf}]/gu, "")
		.replace(/^\+?820?/, "0");
	return phoneGroups(digits)?.join("-") ?? digits;
}

/** Accepts a Korean phone number however it is spaced, and stores it as "010-1234-5678". */
export const phoneNumber = typed(
	readPhone,
	z
		.string()
		.refine(
			(phone) => phoneGroups(phone.replaceAll("-", "")),
			problem(
				"전화번호를 010-1234-5678처럼 입력해 주세요.",
				"Enter a Korean number such as 010-1234-5678.",
			),
		),
);
