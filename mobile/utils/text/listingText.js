import {
	buyerFigures,
	distanceBetween,
	formatDistance,
	groupDigits,
	spellWon,
	toPyeong,
} from "@local-part-time-job/domain";
import i18n, { t } from "../../src/locales/i18n";
import { formatDate, formatMonths, formatWon } from "./format";

export const LISTING_HUES = { open: "green", reserved: "amber", done: "slate" };

const about = (value) => t("listings.about", { value });

/** Formats a large amount briefly but without rounding, such as "1억 2,000만원" or "₩120M". */
export function formatMoney(amount) {
	if (amount < 0) return t("listings.loss", { amount: formatMoney(-amount) });
	if (i18n.language === "ko") return spellWon(amount);
	return amount >= 1e6 && amount % 1e4 === 0
		? t("listings.millions", { amount: groupDigits(amount / 1e6) })
		: formatWon(amount);
}

/** Rounds the result of a division to three significant digits, such as "약 501만원". */
export const formatRoughly = (amount) => {
	const rounded = Number(amount.toPrecision(3));
	return rounded === amount ? formatMoney(amount) : about(formatMoney(rounded));
};

/**
 * Formats the distance that a listing's row carries, or failing that its distance from `origin`.
 */
export function formatListingDistance(listing, origin) {
	const distanceM = listing.distanceM ?? (origin && distanceBetween(origin, listing));
	if (distanceM == null) return null;
	return listing.confidential ? about(formatDistance(distanceM)) : formatDistance(distanceM);
}

export const formatArea = (areaM2) =>
	t("listings.area", {
		m2: groupDigits(Math.round(areaM2 * 100) / 100),
		pyeong: groupDigits(toPyeong(areaM2)),
	});

const formatFloor = (floor) =>
	t(floor > 0 ? "listings.floorAbove" : "listings.floorBelow", { floor: Math.abs(floor) });

export function formatFloors({ floor, topFloor }) {
	if (!topFloor) return formatFloor(floor);
	if (floor > 0) return t("listings.floorsAbove", { floor, topFloor });
	return t("listings.floorsFromBelow", {
		from: formatFloor(floor),
		to: formatFloor(topFloor),
	});
}

const named = (prefix) => (id) => t(`${prefix}.${id}`);

const FIELD_FORMATS = {
	dealType: named("listings.deal"),
	status: named("listings.status"),
	price: formatMoney,
	deposit: formatMoney,
	keyMoney: (amount) => (amount === 0 ? t("listings.none") : formatMoney(amount)),
	monthlyRent: formatMoney,
	maintenanceFee: formatMoney,
	monthlySales: formatMoney,
	monthlyProfit: formatMoney,
	areaM2: formatArea,
	buildingUse: named("listings.use"),
	trade: named("trade.venue"),
	seats: (seats) => t("listings.seats", { seats: groupDigits(seats) }),
	fittings: (fittings) => fittings.map(named("listings.fitting")).join(", "),
	leaseEndsOn: formatDate,
	landlordConsent: named("listings.consent"),
	moveInOn: formatDate,
};

const SUM_FORMATS = {
	cashOnDayOne: formatMoney,
	monthlyFixedCost: formatMoney,
	pricePerPyeong: formatRoughly,
	rentPerPyeong: formatRoughly,
	paybackMonths: formatMonths,
	convertedDeposit: formatMoney,
	keyMoneyWithholding: formatMoney,
	brokerFeeCap: formatMoney,
};

/**
 * Returns a listing's named fields and sums as `{ name, label, value, raw }`. Missing fields are
 * left out. So are sums of ₩0, which only mean that the seller left something blank or asks for
 * none.
 */
export function listingFacts(listing, names) {
	const figures = { ...listing, ...buyerFigures(listing) };
	return names.flatMap((name) => {
		const raw = figures[name];
		const isSum = name in SUM_FORMATS;
		if (raw == null || (isSum && raw === 0 && name !== "paybackMonths")) return [];
		const value =
			name === "floor" ? formatFloors(listing) : (isSum ? SUM_FORMATS : FIELD_FORMATS)[name](raw);
		const label = t(`listings.${isSum ? "sum" : "field"}.${name}`);
		return value ? { name, label, value, raw } : [];
	});
}

export const priceParts = (listing) =>
	listingFacts(
		listing,
		listing.dealType === "sale" ? ["pricePerPyeong"] : ["deposit", "keyMoney", "monthlyRent"],
	);
