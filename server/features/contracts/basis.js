import { createHash } from "node:crypto";
import { CHANGEABLE_TERMS } from "@local-part-time-job/domain";

export const sha256 = (text) => createHash("sha256").update(text).digest("hex");

/**
 * A fingerprint of what a contract rests on. It changes whenever the hire's first day or terms do,
 * but not when the hire ends early, since that needs no new contract.
 */
export const basisOf = ({ stretches, termsHistory }) =>
	sha256(
		JSON.stringify([
			stretches.at(-1)?.firstDay,
			termsHistory.map(({ from, terms }) => [from, CHANGEABLE_TERMS.map((name) => terms[name])]),
		]),
	);
