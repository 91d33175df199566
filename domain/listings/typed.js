// These functions read amounts, areas and floors as sellers type them, and write them back as text.
import { groupDigits, MAN, parseWon } from "../input/money.js";
import { M2_PER_PYEONG } from "./figures.js";

export const AREA_UNITS = ["m2", "pyeong"];

const plainly = (typed) =>
	String(typed ?? "")
		.normalize("NFKC")
		.trim();

/** Reads an amount in which a bare number means 만원. It gives won, or null if it is unreadable. */
export const readManwon = (typed) => parseWon(typed ?? "", MAN);

const LOSS_MARK = /^([-−–]|적자|마이너스)|적자$/;

/**
 * Reads a profit as `readManwon` does. "-200" and "적자 200" mean a loss, and give a negative
 * amount.
 */
export function readProfit(typed) {
	const amount = readManwon(plainly(typed).replace(LOSS_MARK, ""));
	return amount && LOSS_MARK.test(plainly(typed)) ? -amount : amount;
}

export function typedManwon(amount) {
	if (amount == null) return "";
	return amount % MAN === 0 ? groupDigits(amount / MAN) : `${groupDigits(amount)}원`;
}

/**
 * Reads an area as square metres, to two decimals, or gives null. A unit that is typed after the
 * number overrides `unit`.
 */
export function readArea(typed, unit) {
	const match = /^((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?) ?(평|m2)?$/i.exec(plainly(typed));
	if (!match) return null;
	const inPyeong = match[2] ? match[2] === "평" : unit === "pyeong";
	return Math.round(match[1].replaceAll(",", "") * (inPyeong ? M2_PER_PYEONG : 1) * 100) / 100;
}

/** Converts an area typed in the unit `from` to the shortest text that means the same in `to`. */
export function convertTypedArea(typed, from, to) {
	const areaM2 = readArea(typed, from);
	if (areaM2 === null) return typed;
	const exact = to === "pyeong" ? areaM2 / M2_PER_PYEONG : areaM2;
	const roundings = [0, 1, 2, 3].map((decimals) => exact.toFixed(decimals));
	return roundings.find((text) => readArea(text, to) === areaM2);
}

const ONE_FLOOR = String.raw`(지상|지하|b|-)?(\d+)[층f]?`;
const FLOORS = new RegExp(`^${ONE_FLOOR}(?:([~∼〜–,·-])${ONE_FLOOR})?$`, "i");

const levelOf = (mark, digits) => (mark && mark !== "지상" ? -digits : Number(digits));

/**
 * Reads "2층", "B1" or "1~2층" as `{ floor, topFloor }`. Unreadable or ambiguous text gives null.
 */
export function readFloors(typed) {
	if (plainly(typed) === "") return { floor: null, topFloor: null };
	const match = !/\d\s+\d/.test(plainly(typed)) && FLOORS.exec(plainly(typed).replace(/\s/g, ""));
	if (!match) return null;
	const [, mark, digits, joint, lastMark, lastDigits] = match;
	const first = levelOf(mark, digits);
	if (!joint) return { floor: first, topFloor: null };
	const last = levelOf(lastMark, lastDigits);
	// Two forms are refused: "지하 1~2층" could end above or below ground, and "1, 3층" skips a
	// floor.
	if (mark === "지하" && !lastMark && last > -first) return null;
	if (/[,·]/.test(joint) && Math.abs(last - first) > 1 && first * last !== -1) return null;
	const [floor, topFloor] = [Math.min(first, last), Math.max(first, last)];
	return { floor, topFloor: topFloor === floor ? null : topFloor };
}

export const typedFloors = ({ floor, topFloor }) =>
	[floor, topFloor]
		.filter((level) => level != null)
		.map((level) => (level < 0 ? `B${-level}` : level))
		.join("~");
