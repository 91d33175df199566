import { z } from "zod";
import { defineRecord, problem } from "../input/check.js";
import {
	calendarDate,
	freeText,
	id,
	latitude,
	longitude,
	numeric,
	optional,
	requiredText,
	setOf,
	wholeNumber,
	won,
} from "../input/fields.js";
import { photoUrl } from "../photos.js";
import { DAY_MS } from "../time.js";
import { SHOP_CATEGORIES } from "../trade/venues.js";
import { LEASE_REGIONS } from "./regions.js";

export const DEAL_TYPES = ["lease_transfer", "sale"];
export const BUILDING_USES = ["neighbourhood_1", "neighbourhood_2", "retail", "office", "other"];
export const LANDLORD_CONSENTS = ["given", "discussing", "not_asked"];
export const FITTINGS = ["hood", "gas", "power", "drainage", "cold_room"];
export const BUYER_CHECKS = [
	"title_register",
	"building_register",
	"landlord_consent",
	"inherited_sanctions",
	"succession_report",
];

export const MOST_COMPARED = 3;
export const MAX_LISTING_PHOTOS = 10;
export const MAX_LISTING_TITLE = 50;
export const MAX_LISTING_DESCRIPTION = 2000;
/** With these two caps every sum stays an exact JavaScript integer. */
const MAX_LISTING_PRICE = 1e12;
const MAX_MONTHLY_AMOUNT = 1e10;
const MAX_AREA_M2 = 100_000;
export const CONFIRM_LISTING_AFTER_MS = 30 * DAY_MS;

/** For each status, this lists the statuses that a listing may move to next. */
export const LISTING_MOVES = { open: ["reserved"], reserved: ["open", "done"], done: [] };
export const LISTING_STATUSES = Object.keys(LISTING_MOVES);

const monthlyAmount = optional(won(0, MAX_MONTHLY_AMOUNT));

const floorNumber = optional(
	wholeNumber(-9, 150).refine(
		(floor) => floor !== 0,
		problem("0층은 없어요. 1층은 1, 지하 1층은 -1이에요.", "The ground floor is 1, and B1 is -1."),
	),
);

function fieldsAgree(listing, issues) {
	const { dealType, price, deposit, monthlySales, monthlyProfit, floor, topFloor } = listing;
	if (topFloor !== null && (floor === null || topFloor <= floor))
		issues.addIssue(
			problem(
				"맨 위층은 맨 아래층보다 높아야 해요.",
				"The top floor must be above the lowest.",
				"topFloor",
			),
		);
	if (dealType === "lease_transfer" && price > 0 && deposit > price)
		issues.addIssue(
			problem(
				"보증금이 인수 금액(보증금 + 권리금)보다 클 수 없어요.",
				"The deposit cannot be above the price, which is deposit plus key money.",
				"deposit",
			),
		);
	if (monthlySales !== null && monthlyProfit > monthlySales)
		issues.addIssue(
			problem("순이익이 매출보다 클 수 없어요.", "Profit cannot be above sales.", "monthlyProfit"),
		);
}

export const listingRecord = defineRecord(
	{
		title: requiredText(MAX_LISTING_TITLE),
		dealType: z.enum(DEAL_TYPES),
		price: won(1, MAX_LISTING_PRICE),
		deposit: optional(won(0, MAX_LISTING_PRICE)),
		monthlyRent: monthlyAmount,
		maintenanceFee: monthlyAmount,
		areaM2: numeric(z.number().min(0.1).max(MAX_AREA_M2)),
		floor: floorNumber,
		// This is set only for a listing on several floors, and `floor` is then the lowest of them.
		topFloor: floorNumber,
		buildingUse: optional(z.enum(BUILDING_USES)),
		region: optional(z.enum(LEASE_REGIONS)),
		leaseEndsOn: optional(calendarDate),
		landlordConsent: optional(z.enum(LANDLORD_CONSENTS)),
		moveInOn: optional(calendarDate),
		trade: optional(z.enum(SHOP_CATEGORIES)),
		seats: optional(wholeNumber(0, 5000)),
		fittings: setOf(z.enum(FITTINGS)).default([]),
		monthlySales: monthlyAmount,
		// A negative profit is a loss.
		monthlyProfit: optional(won(-MAX_MONTHLY_AMOUNT, MAX_MONTHLY_AMOUNT)),
		description: freeText(MAX_LISTING_DESCRIPTION).default(""),
		addressText: requiredText(200),
		lat: latitude,
		lng: longitude,
		photoUrls: setOf(photoUrl, { max: MAX_LISTING_PHOTOS }).default([]),
		confidential: z.boolean().default(false),
		status: z.enum(LISTING_STATUSES).default("open"),
	},
	fieldsAgree,
);

/** A change may also name the thread of the enquirer for whom the listing is reserved. */
export const listingChange = listingRecord.change.extend({
	reservedThreadId: id.nullable().optional(),
});

export const isConfirmationDue = ({ status, confirmedAt }, now) =>
	status !== "done" && now - new Date(confirmedAt) >= CONFIRM_LISTING_AFTER_MS;
