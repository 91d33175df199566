// What a confidential listing hides from viewers to whom it has not been revealed.
import { coarsePoint } from "../distance.js";

/** A listing as those viewers get it. */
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

/** "달빛카페 역삼점" is also given away without its branch, and an address without its city. */
const stemsOf = (secret) =>
	[secret.trim().replace(BRANCH, ""), STREET_AND_NUMBER.exec(secret)?.[0] ?? ""]
		.map(lettersOf)
		.filter(Boolean);

/** Those of `secrets` that `text` holds, whatever their spacing, case or punctuation. */
export function secretsIn(text, secrets) {
	const letters = lettersOf(text);
	return [...new Set(secrets)].filter(
		(secret) => secret && stemsOf(secret).some((stem) => letters.includes(stem)),
	);
}
