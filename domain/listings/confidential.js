// What a confidential listing hides from viewers to whom it has not been revealed.
import { coarsePoint } from "../distance.js";

/**
 * Gives a listing as those viewers see it, with a coarse position and no seller, address or photos.
 */
export const withoutSecrets = (listing) => ({
	...listing,
	...coarsePoint(listing),
	concealed: true,
	ownerId: null,
	sellerName: null,
	addressText: null,
	photoUrls: [],
});

const lettersOf = (text) =>
	text
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[^\p{L}\p{N}]/gu, "");

const BRANCH = /\s*\([^)]*\)$|\s+\S+점$/u;
/** A road and building number, or a neighbourhood and lot number (지번). */
const STREET_AND_NUMBER = /\S+[로길동리가] ?\d+(?:-\d+)?/u;

/**
 * Gives the parts of a secret that are enough to give it away: a shop's name without its branch
 * ("달빛카페" for "달빛카페 역삼점"), and an address without its city.
 */
const stemsOf = (secret) =>
	[secret.trim().replace(BRANCH, ""), STREET_AND_NUMBER.exec(secret)?.[0] ?? ""]
		.map(lettersOf)
		.filter(Boolean);

/** Gives those of `secrets` that occur in `text`, whatever their spacing, case or punctuation. */
export function secretsIn(text, secrets) {
	const letters = lettersOf(text);
	return [...new Set(secrets)].filter(
		(secret) => secret && stemsOf(secret).some((stem) => letters.includes(stem)),
	);
}
