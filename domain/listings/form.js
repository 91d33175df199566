// The editor and the filter sheet take money in 만원 and area in ㎡ or 평. These turn what is typed
// into the API's values and back, and leave the judging of those values to the API's schemas.
import { z } from "zod";
import { problem, tryCheck } from "../input/check.js";
import { groupDigits, MAN, parseWon } from "../input/money.js";
import { cleanText } from "../input/text.js";
import { M2_PER_PYEONG } from "./figures.js";
import { listingRecord } from "./listing.js";
import { regionOfAddress } from "./regions.js";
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
		.replace(/^지상 ?/, "")
		.replace(/^(b|지하) ?/i, "-")
		.replace(/(\d) ?[층f]$/i, "$1");

/**
 * A schema that runs `translate(typed, moneyAt, faults)` and checks its result with `schema`.
 * `shown(problems, typed)` may move a problem to the field that caused it.
 */
const translating = (schema, translate, shown = (problems) => problems) =>
	z.any().transform((typed, issues) => {
		const faults = {};
		function moneyAt(field, ifBlank) {
			const amount = readManwon(typed[field]);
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
	return {
		price,
		deposit,
		monthlyRent: moneyAt("monthlyRent", MISSING_MONEY),
		region: regionOfAddress(typed.addressText) ?? typed.region,
	};
}

/** A transfer has no price field, so a sum that is too large is shown beside its key money. */
function besideVisibleFields(problems, { dealType }) {
	if (dealType === "sale") return problems;
	const { price, ...others } = problems;
	return price && !others.deposit ? { keyMoney: price, ...others } : others;
}

const NO_LEASE = {
	deposit: null,
	monthlyRent: null,
	region: null,
	leaseEndsOn: null,
	landlordConsent: null,
};

/** The editor's values, as the fields of a listing. It never sets the status. */
export const listingForm = translating(
	listingRecord.create,
	(typed, moneyAt, faults) => ({
		...typed,
		...(typed.dealType === "sale"
			? { ...NO_LEASE, price: moneyAt("price") }
			: transferTerms(typed, moneyAt, faults)),
		maintenanceFee: moneyAt("maintenanceFee"),
		monthlySales: moneyAt("monthlySales"),
		monthlyProfit: moneyAt("monthlyProfit"),
		areaM2: readArea(typed.areaM2, typed.areaUnit) ?? typed.areaM2,
		floor: readFloor(typed.floor),
	}),
	besideVisibleFields,
).transform(({ status, ...fields }) => fields);

/** What the editor's `fields` change in a listing. It shows no sitting tenant's terms, so a sale keeps them. */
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
	const { status, ...fields } = listingRecord.fields;
	return {
		...Object.fromEntries(Object.keys(fields).map((field) => [field, listing[field] ?? null])),
		...Object.fromEntries(PLAIN_AMOUNTS.map((field) => [field, typedManwon(listing[field])])),
		price: isSale ? typedManwon(price) : "",
		keyMoney: keyMoney ? typedManwon(keyMoney) : "",
		noKeyMoney: keyMoney === 0,
		areaUnit: "m2",
	};
}

/** The typed values that decide each field, where they are not just the one of its name. */
const TYPED_AS = { price: ["price", "keyMoney", "noKeyMoney"] };

/**
 * Brings a draft, which began from the listing `base`, up to date with the `listing` as it is now.
 * What the seller has not touched takes its present value. The new `base` keeps the old value of
 * whatever was touched, so that a change to it on another device still shows as a conflict.
 */
export function rebaseListingDraft({ values, base }, listing) {
	const [before, now] = [base, listing].map(listingAsTyped);
	const isTouched = (name) => JSON.stringify(values[name]) !== JSON.stringify(before[name]);
	const touchedFields = Object.keys(listingRecord.fields).filter(
		(field) => field in before && (TYPED_AS[field] ?? [field]).some(isTouched),
	);
	const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));
	return {
		values: { ...now, ...pick(values, Object.keys(values).filter(isTouched)) },
		base: { ...listing, ...pick(base, touchedFields) },
	};
}

const filterSchema = z.object(LISTING_FILTERS).superRefine(rangesAscend);

/** Pyeong are shown to one decimal, so "from 10평" must take in 33㎡, which is 9.98. */
function areaBound(typed, unit, direction) {
	const areaM2 = readArea(typed, unit);
	if (areaM2 === null) return typed;
	return unit === "pyeong" ? Math.max(0, areaM2 + direction * 0.05 * M2_PER_PYEONG) : areaM2;
}

/** The filter sheet's values, as the filters of `GET /premises`. */
export const listingFilterForm = translating(filterSchema, (typed, moneyAt) => ({
	...typed,
	minPrice: moneyAt("minPrice"),
	maxPrice: moneyAt("maxPrice"),
	maxRent: moneyAt("maxRent"),
	minArea: areaBound(typed.minArea, typed.areaUnit, -1),
	maxArea: areaBound(typed.maxArea, typed.areaUnit, 1),
}));
