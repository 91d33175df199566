// The Commercial Lease Act divides the country into four regions, each with its own threshold.
import { cleanText } from "../input/text.js";

/** The whole Act applies to a lease whose converted deposit is at or below these amounts. */
export const DEPOSIT_THRESHOLDS = {
	seoul: 900_000_000,
	overcrowded: 690_000_000,
	metropolitan: 540_000_000,
	elsewhere: 370_000_000,
};

export const LEASE_REGIONS = Object.keys(DEPOSIT_THRESHOLDS);

export const isWithinThreshold = (convertedDeposit, region) =>
	convertedDeposit <= DEPOSIT_THRESHOLDS[region];

/**
 * If an address matches none of these, the seller has to pick the region. The overcrowded zone
 * covers only parts of Incheon and Gyeonggi, and the region of Gwangju's districts is not known
 * since the city merged with Jeonnam.
 */
const ADDRESS_OPENINGS = {
	seoul: [/^서울(특별시|시)? /],
	overcrowded: [/^부산(광역시|시)? /],
	metropolitan: [
		/^(대구|대전|울산)(광역시|시)? \S+구 /,
		/^세종(특별자치시|시)? /,
		/^경기도? (파주|화성|안산|용인|김포|광주)시? /,
	],
	elsewhere: [
		/^((강원|제주|전북)(특별자치도|도)?|[충경][북남]|전남|(충청|경상|전라)[북남]도) /,
		/^(전남광주(통합)?(특별시|시)?|광주특별시) \S+[시군] /,
		/^(경기도? )?((평택|이천|안성|오산|여주|포천|양주|동두천)시?|(양평|가평|연천)군?) /,
	],
};

/** Gives the region that an address lies in, or null if the address alone does not settle it. */
export function regionOfAddress(address) {
	const opensIt = (opening) => opening.test(cleanText(address));
	return LEASE_REGIONS.find((region) => ADDRESS_OPENINGS[region].some(opensIt)) ?? null;
}

const townOf = (address) => cleanText(address).split(" ", 2).join(" ");

/**
 * Gives the region after an address changes `from` one text `to` another. A region that the seller
 * picked is kept only if the town is the same.
 */
export const regionAfterMove = (region, from, to) =>
	regionOfAddress(to) ?? (townOf(from) === townOf(to) ? region : null);
