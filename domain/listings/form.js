// The editor and the filter sheet take money in 만원, and area in ㎡ or pyeong. These functions
// turn what is typed into the API's values and back. The API's own schemas then check those values.
import { z } from "zod";
import { problem, tryCheck } from "../input/check.js";
import { cleanText } from "../input/text.js";
import { M2_PER_PYEONG } from "./figures.js";
import { listingRecord } from "./listing.js";
import { regionOfAddress } from "./regions.js";
import { LISTING_FILTERS, rangesAscend } from "./search.js";
import { readArea, readFloors, readManwon, readProfit, typedFloors, typedManwon } from "./typed.js";

const UNREADABLE_MONEY = {
	ko: "3,000이나 1억 2천처럼 입력해 주세요.",
	en: "Enter it like 3,000 (in ₩10,000s) or 1억 2천.",
};
const UNREADABLE_FLOORS = {
	ko: "1, B1, 1~2, B1~1처럼 적어 주세요.",
	en: "Enter it like 1, B1, 1~2 or B1~1.",
};
const MISSING_MONEY = { ko: "없으면 0을 입력해 주세요.", en: "Enter 0 if there is none." };
const NOTHING_TO_PAY = {
	ko: "보증금과 권리금이 둘 다 0일 수는 없어요.",
	en: "Deposit and key money cannot both be 0.",
};

const isBlank = (typed) => cleanText(String(typed ?? "")) === "";

/**
 * A schema that runs `translate(typed, moneyAt, faults)` and checks its result with `schema`.
 * `shown(problems, typed)` may move a problem to the field that caused it.
 */
const translating = (schema, translate, shown = (problems) => problems) =>
	z.any().transform((typed, issues) => {
		const faults = {};
		function moneyAt(field, ifBlank, read = readManwon) {
			const amount = read(typed[field]);
			const fault = isBlank(typed[field]) ? ifBlank : amount === null && UNREADABLE_MONEY;
			if (fault) faults[field] = fault;
			return amount;
		}
		const { value, error } = tryCheck(schema, translate(typed, moneyAt, faults));
		for (const [field, { ko, en }] of Object.entries(
			shown({ ...error?.problems, ...faults }, typed),
		))
			issues.addIssue(problem(ko, en, field));
		return value;
	});

/**
 * Gives the price of a lease transfer, which is the deposit plus the key money, from the editor's
 * values. It is null until both can be read.
 */
export function typedTransferPrice({ deposit, keyMoney, noKeyMoney }) {
	const parts = [readManwon(deposit), noKeyMoney ? 0 : readManwon(keyMoney)];
	return parts.includes(null) ? null : parts[0] + parts[1];
}

function transferTerms(typed, moneyAt, faults) {
	if (!typed.noKeyMoney) moneyAt("keyMoney", MISSING_MONEY);
	const price = typedTransferPrice(typed);
	const deposit = moneyAt("deposit", MISSING_MONEY);
	if (price === 0) faults.deposit = NOTHING_TO_PAY;
	return {
		price,
		deposit,
		monthlyRent: moneyAt("monthlyRent", MISSING_MONEY),
		region: regionOfAddress(typed.addressText) ?? typed.region,
	};
}

/**
 * Moves each problem to a field that the editor shows. The editor has one field for both floors,
 * and none for a transfer's price, which is the deposit plus the key money.
 */
export function besideVisibleFields({ topFloor, ...rest }, { dealType, noKeyMoney }) {
	const problems = topFloor ? { floor: topFloor, ...rest } : rest;
	if (dealType === "sale") return problems;
	const { price, ...others } = problems;
	if (!price || others.deposit) return others;
	return { [noKeyMoney ? "deposit" : "keyMoney"]: price, ...others };
}

function floorsOf(typed, faults) {
	const floors = readFloors(typed);
	if (!floors) faults.floor = UNREADABLE_FLOORS;
	return floors ?? { floor: null, topFloor: null };
}

const NO_LEASE = {
	deposit: null,
	monthlyRent: null,
	region: null,
	leaseEndsOn: null,
	landlordConsent: null,
};

/** Turns the editor's values into the fields of a listing. It never sets the status. */
export const listingForm = translating(
	listingRecord.create,
	(typed, moneyAt, faults) => ({
		...typed,
		...(typed.dealType === "sale"
			? { ...NO_LEASE, price: moneyAt("price") }
			: transferTerms(typed, moneyAt, faults)),
		maintenanceFee: moneyAt("maintenanceFee"),
		monthlySales: moneyAt("monthlySales"),
		monthlyProfit: moneyAt("monthlyProfit", undefined, readProfit),
		areaM2: readArea(typed.areaM2, typed.areaUnit) ?? typed.areaM2,
		...floorsOf(typed.floor, faults),
	}),
	besideVisibleFields,
).transform(({ status, ...fields }) => fields);

/**
 * Gives the changes that the editor's `fields` make to a listing. The editor shows no lease terms
 * for a sale, so a sale keeps any that it has for a sitting tenant.
 */
export function listingChanges(listing, fields) {
	if (listing.dealType !== "sale" || (fields.dealType ?? "sale") !== "sale") return fields;
	return Object.fromEntries(Object.entries(fields).filter(([name]) => !(name in NO_LEASE)));
}

const NEW_LISTING = {
	title: "",
	dealType: "lease_transfer",
	fittings: [],
	description: "",
	addressText: "",
	photoUrls: [],
	confidential: false,
};

const PLAIN_AMOUNTS = ["deposit", "monthlyRent", "maintenanceFee", "monthlySales", "monthlyProfit"];

/** The editor's values for a listing, or for a new one. */
export function listingAsTyped(listing = NEW_LISTING) {
	const { dealType, price, deposit } = listing;
	const isSale = dealType === "sale";
	const keyMoney = isSale || !price ? null : price - (deposit ?? 0);
	const { status, topFloor, ...fields } = listingRecord.fields;
	return {
		...Object.fromEntries(Object.keys(fields).map((field) => [field, listing[field] ?? null])),
		...Object.fromEntries(PLAIN_AMOUNTS.map((field) => [field, typedManwon(listing[field])])),
		price: isSale ? typedManwon(price) : "",
		keyMoney: keyMoney ? typedManwon(keyMoney) : "",
		noKeyMoney: keyMoney === 0,
		areaUnit: "m2",
		floor: typedFloors(listing),
	};
}

/** Each group names editor values that are read together, and the listing fields that they give. */
const READ_TOGETHER = [
	{ typed: ["keyMoney", "noKeyMoney", "price"], fields: ["price"] },
	{ typed: ["areaM2", "areaUnit"], fields: ["areaM2"] },
	{ typed: ["floor"], fields: ["floor", "topFloor"] },
];

/**
 * Brings a draft that began from `base` up to date with the `listing` as it is now. What the seller
 * typed stays, and every other value is replaced. The new `base` keeps the old values of the typed
 * fields, so that a save can still tell whether they were changed elsewhere.
 */
export function rebaseListingDraft({ values, base }, listing) {
	const began = listingAsTyped(base);
	const rebased = { values: listingAsTyped(listing), base: { ...listing } };
	for (const name of Object.keys(began)) {
		if (String(values[name] ?? "") === String(began[name] ?? "")) continue;
		const group = READ_TOGETHER.find(({ typed }) => typed.includes(name));
		for (const typed of group?.typed ?? [name]) rebased.values[typed] = values[typed];
		for (const field of group?.fields ?? [name]) rebased.base[field] = base[field];
	}
	return rebased;
}

const filterSchema = z.object(LISTING_FILTERS).superRefine(rangesAscend);

/**
 * Pyeong are shown to one decimal, so a bound is widened by 0.05. "From 10평" then includes 33㎡,
 * which is 9.98 pyeong and is shown as 10.
 */
function areaBound(typed, unit, direction) {
	const areaM2 = readArea(typed, unit);
	if (areaM2 === null) return typed;
	return unit === "pyeong" ? Math.max(0, areaM2 + direction * 0.05 * M2_PER_PYEONG) : areaM2;
}

/** Turns the filter sheet's values into the filters of `GET /premises`. */
export const listingFilterForm = translating(filterSchema, (typed, moneyAt) => ({
	...typed,
	minPrice: moneyAt("minPrice"),
	maxPrice: moneyAt("maxPrice"),
	maxRent: moneyAt("maxRent"),
	minArea: areaBound(typed.minArea, typed.areaUnit, -1),
	maxArea: areaBound(typed.maxArea, typed.areaUnit, 1),
}));
