// These functions work out a listing's figures. docs/premises.md names the law behind each.
export const M2_PER_PYEONG = 400 / 121;

const FEWEST_COMPARABLES = 5;

const SMALL_LEASE_BELOW = 50_000_000;

// This keeps to whole numbers, because multiplying by 0.009 or 0.088 can come out a won short.
const perThousand = (amount, parts) => Math.floor((amount * parts) / 1000);

export const toPyeong = (areaM2) => Math.round((areaM2 * 121) / 40) / 10;

const perPyeong = (amount, areaM2) => Math.round((amount * M2_PER_PYEONG) / areaM2);

function leaseFigures(price, deposit, monthlyRent) {
	const keyMoney = price - deposit;
	const convertedDeposit = deposit + monthlyRent * 100;
	return {
		keyMoney,
		convertedDeposit,
		brokerFeeBase:
			convertedDeposit < SMALL_LEASE_BELOW ? deposit + monthlyRent * 70 : convertedDeposit,
		keyMoneyWithholding: perThousand(keyMoney, 88),
	};
}

/** Gives the figures that the law defines. Those that apply only to a lease are null for a sale. */
export function premisesFigures({ dealType, price, deposit, monthlyRent, areaM2 }) {
	const figures =
		dealType === "sale"
			? { keyMoney: null, convertedDeposit: null, brokerFeeBase: price, keyMoneyWithholding: null }
			: leaseFigures(price, deposit ?? 0, monthlyRent ?? 0);
	return {
		...figures,
		brokerFeeCap: perThousand(figures.brokerFeeBase, 9),
		pyeong: toPyeong(areaM2),
	};
}

/** Gives `premisesFigures`, together with what the premises would cost and earn a buyer. */
export function buyerFigures(listing) {
	const { dealType, price, areaM2, maintenanceFee, monthlyProfit } = listing;
	const figures = premisesFigures(listing);
	// If a listing for sale has a rent, a sitting tenant pays it, so it is no cost to the buyer.
	const rent = dealType === "sale" ? null : listing.monthlyRent;
	const monthlyFixedCost = (rent ?? 0) + (maintenanceFee ?? 0);
	// The deposit comes back, so only key money has to be earned again.
	const spent = figures.keyMoney ?? price;
	return {
		...figures,
		monthlyFixedCost,
		cashOnDayOne: price + monthlyFixedCost,
		pricePerPyeong: perPyeong(price, areaM2),
		rentPerPyeong: rent == null ? null : perPyeong(rent, areaM2),
		keyMoneyPerPyeong: figures.keyMoney === null ? null : perPyeong(figures.keyMoney, areaM2),
		paybackMonths: monthlyProfit > 0 ? Math.ceil(spent / monthlyProfit) : null,
	};
}

/** Whether a sum is only a minimum, because the seller left out the rent or the maintenance fee. */
export const isSumPartial = ({ dealType, monthlyRent, maintenanceFee }, name) =>
	["cashOnDayOne", "monthlyFixedCost"].includes(name) &&
	(maintenanceFee === null || (dealType !== "sale" && monthlyRent === null));

const MEASURES = {
	sale: ["pricePerPyeong"],
	lease_transfer: ["pricePerPyeong", "rentPerPyeong", "keyMoneyPerPyeong"],
};

function median(values) {
	const sorted = [...values].sort((a, b) => a - b);
	const middle = (sorted.length - 1) / 2;
	return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

/**
 * Compares a listing with `others` of its deal type. It gives `{ measure, value, median, count }`
 * for each per-pyeong figure that both the listing and at least five of the others have.
 */
export function compareWithOthers(listing, others) {
	const own = buyerFigures(listing);
	const theirs = others.map(buyerFigures);
	return MEASURES[listing.dealType].flatMap((measure) => {
		const values = theirs.flatMap((figures) => figures[measure] ?? []);
		if (own[measure] === null || values.length < FEWEST_COMPARABLES) return [];
		return { measure, value: own[measure], median: median(values), count: values.length };
	});
}
