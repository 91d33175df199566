import { createHash } from "node:crypto";
import { CHANGEABLE_TERMS } from "@local-part-time-job/domain";

export const sha256 = (text) => createHash("sha256").update(text).digest("hex");

/** Changes whenever a hire's start or its terms do. Ending it early needs no new contract. */
export const basisOf = ({ stretches, termsHistory }) =>
	sha256(
		JSON.stringify([
			stretches.at(-1)?.firstDay,
			termsHistory.map(({ from, terms }) => [from, CHANGEABLE_TERMS.map((name) => terms[name])]),
		]),
	);
