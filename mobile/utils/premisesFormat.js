import { buyerFigures, groupDigits, spellWon, toPyeong } from "@local-part-time-job/domain";
import i18n from "../src/locales/i18n";
import { formatDate, formatMonths, formatWon } from "./format";

export const LISTING_HUES = { open: "green", reserved: "amber", done: "slate" };

/** A large amount, short but never rounded: "1억 2,000만원" or "₩120M". */
export function formatMoney(amount) {
	if (i18n.language === "ko") return spellWon(amount);
	return amount >= 1e6 && amount % 1e4 === 0
		? i18n.t("premises.millions", { amount: groupDigits(amount / 1e6) })
		: formatWon(amount);
}

export const formatArea = (areaM2) =>
	i18n.t("premises.area", {
		m2: groupDigits(Math.round(areaM2 * 100) / 100),
		pyeong: groupDigits(toPyeong(areaM2)),
	});

export const formatFloor = (floor) =>
	i18n.t(floor > 0 ? "premises.floorAbove" : "premises.floorBelow", { floor: Math.abs(floor) });

const named = (prefix) => (id) => i18n.t(`${prefix}.${id}`);

const FIELD_FORMATS = {
	dealType: named("premises.deal"),
	status: named("premises.status"),
	deposit: formatMoney,
	keyMoney: (amount) => (amount === 0 ? i18n.t("premises.noKeyMoney") : formatMoney(amount)),
	monthlyRent: formatMoney,
	maintenanceFee: formatMoney,
	monthlySales: formatMoney,
	monthlyProfit: formatMoney,
	areaM2: formatArea,
	floor: formatFloor,
	buildingUse: named("premises.use"),
	trade: named("trade.venue"),
	seats: groupDigits,
	fittings: (fittings) => fittings.map(named("premises.fitting")).join(", "),
	leaseEndsOn: formatDate,
	landlordConsent: named("premises.consent"),
	moveInOn: formatDate,
};

const SUM_FORMATS = {
	cashOnDayOne: formatMoney,
	monthlyFixedCost: formatMoney,
	pricePerPyeong: formatWon,
	rentPerPyeong: formatWon,
	paybackMonths: formatMonths,
	convertedDeposit: formatMoney,
	keyMoneyWithholding: formatMoney,
	brokerFeeCap: formatMoney,
};

/** A listing's fields and sums as `{ name, label, value }`, leaving out those that it lacks. */
export function listingFacts(listing, names) {
	const values = { ...listing, ...buyerFigures(listing) };
	return names.flatMap((name) => {
		const value = values[name] != null && (FIELD_FORMATS[name] ?? SUM_FORMATS[name])(values[name]);
		const label = i18n.t(`premises.${name in SUM_FORMATS ? "sum" : "field"}.${name}`);
		return value ? { name, label, value } : [];
	});
}

export const priceParts = (listing) =>
	listingFacts(
		listing,
		listing.dealType === "sale" ? ["pricePerPyeong"] : ["deposit", "keyMoney", "monthlyRent"],
	);
