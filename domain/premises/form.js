// The editor and the filter sheet take money in 만원 and area in ㎡ or 평. These turn what is typed
// into the API's values and back, and leave the judging of those values to the API's schemas.
import { z } from "zod";
import { problem, tryCheck } from "../input/check.js";
import { groupDigits, MAN, parseWon } from "../input/money.js";
import { cleanText } from "../input/text.js";
import { M2_PER_PYEONG } from "./figures.js";
import { listingRecord } from "./listing.js";
import { LISTING_FILTERS, rangesAscend } from "./search.js";

export const AREA_UNITS = ["m2", "pyeong"];

const UNREADABLE_MONEY = {
	ko: "3,000이나 1억 2천처럼 입력해 주세요.",
	en: "Enter it like 3,000 (in ₩10,000s) or 1억 2천.",
};
const MISSING_MONEY = { ko: "없으면 0을 입력해 주세요.", en: "Enter 0 if there is none." };
const NOTHING_TO_PAY = {
	ko: "보증금과 권리금이 둘 다 0일 수는 없어요.",
	en: "Deposit and key money cannot both be 0.",
};

const isBlank = (typed) => cleanText(String(typed ?? "")) === "";

/** Won, or null. */
export const readManwon = (typed) => parseWon(typed ?? "", MAN);

function typedManwon(amount) {
	if (amount == null) return "";
	return amount % MAN === 0 ? groupDigits(amount / MAN) : `${groupDigits(amount)}원`;
}

/** Square metres to two decimals, or null. A unit typed after the number overrides `unit`. */
export function readArea(typed, unit) {
	const plain = String(typed ?? "")
		.normalize("NFKC")
		.trim();
	const match = /^((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?) ?(평|m2)?$/i.exec(plain);
	if (!match) return null;
	const inPyeong = match[2] ? match[2] === "평" : unit === "pyeong";
	return Math.round(match[1].replaceAll(",", "") * (inPyeong ? M2_PER_PYEONG : 1) * 100) / 100;
}

const readFloor = (typed) =>
	String(typed ?? "")
		.normalize("NFKC")
		.trim()
		.replace(/^(b|지하) ?/i, "-")
		.replace(/(\d) ?[층f]$/i, "$1");

/** A schema that runs `translate(typed, moneyAt, faults)` and checks its result with `schema`. */
const translating = (schema, translate) =>
	z.any().transform((typed, issues) => {
		const faults = {};
		function moneyAt(field, ifBlank) {
			const amount = readManwon(typed[field]);
			const fault = isBlank(typed[field]) ? ifBlank : amount === null && UNREADABLE_MONEY;
			if (fault) faults[field] = fault;
			return amount;
		}
		const { value, error } = tryCheck(schema, translate(typed, moneyAt, faults));
		for (const [field, { ko, en }] of Object.entries({ ...error?.problems, ...faults }))
			issues.addIssue(problem(ko, en, field));
		return value;
	});

/** What a transfer's buyer pays, from the editor's values; null until both parts can be read. */
export function typedTransferPrice({ deposit, keyMoney, noKeyMoney }) {
	const parts = [readManwon(deposit), noKeyMoney ? 0 : readManwon(keyMoney)];
	return parts.includes(null) ? null : parts[0] + parts[1];
}

function transferTerms(typed, moneyAt, faults) {
	if (!typed.noKeyMoney) moneyAt("keyMoney", MISSING_MONEY);
	const price = typedTransferPrice(typed);
	const deposit = moneyAt("deposit", MISSING_MONEY);
	if (price === 0) faults.deposit = NOTHING_TO_PAY;
	return { price, deposit, monthlyRent: moneyAt("monthlyRent", MISSING_MONEY) };
}

const NO_LEASE = { deposit: null, monthlyRent: null, leaseEndsOn: null, landlordConsent: null };

/** The editor's values, as the fields of a listing. It never sets the status. */
export const listingForm = translating(listingRecord.create, (typed, moneyAt, faults) => ({
	...typed,
	...(typed.dealType === "sale"
		? { ...NO_LEASE, price: moneyAt("price") }
		: transferTerms(typed, moneyAt, faults)),
	maintenanceFee: moneyAt("maintenanceFee"),
	monthlySales: moneyAt("monthlySales"),
	monthlyProfit: moneyAt("monthlyProfit"),
	areaM2: readArea(typed.areaM2, typed.areaUnit) ?? typed.areaM2,
	floor: readFloor(typed.floor),
})).transform(({ status, ...fields }) => fields);

const NEW_LISTING = {
	title: "",
	dealType: "lease_transfer",
	fittings: [],
	description: "",
	addressText: "",
	photoUrls: [],
	confidential: false,
};

const typedAmounts = (source, fields) =>
	Object.fromEntries(fields.map((field) => [field, typedManwon(source[field])]));

/** The editor's values for a listing, or for a new one. */
export function listingAsTyped(listing = NEW_LISTING) {
	const { dealType, price, deposit } = listing;
	const keyMoney = dealType === "sale" || !price ? null : price - (deposit ?? 0);
	const { status, ...fields } = listingRecord.fields;
	return {
		...Object.fromEntries(Object.keys(fields).map((field) => [field, listing[field] ?? null])),
		...typedAmounts(
			{ ...listing, price: dealType === "sale" ? price : null, keyMoney: keyMoney || null },
			[
				"price",
				"deposit",
				"keyMoney",
				"monthlyRent",
				"maintenanceFee",
				"monthlySales",
				"monthlyProfit",
			],
		),
		noKeyMoney: keyMoney === 0,
		areaUnit: "m2",
	};
}

const filterSchema = z.object(LISTING_FILTERS).superRefine(rangesAscend);

/** The filter sheet's values, as the filters of `GET /premises`. */
export const listingFilterForm = translating(filterSchema, (typed, moneyAt) => ({
	...typed,
	minPrice: moneyAt("minPrice"),
	maxPrice: moneyAt("maxPrice"),
	maxRent: moneyAt("maxRent"),
	minArea: readArea(typed.minArea, typed.areaUnit) ?? typed.minArea,
	maxArea: readArea(typed.maxArea, typed.areaUnit) ?? typed.maxArea,
}));

export const listingFiltersAsTyped = (filters) => ({
	...filters,
	...typedAmounts(filters, ["minPrice", "maxPrice", "maxRent"]),
	areaUnit: "m2",
});
