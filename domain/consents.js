import { z } from "zod";

/**
 * Every published version of each text that a user can agree to, oldest first. A version is its
 * date and a fingerprint of its words, so mobile/tests/consentVersions.test.js can hold the two together.
 */
export const CONSENT_VERSIONS = {
	age: ["2027-01-10.8125daaa"],
	terms: ["2027-01-10.dd556796"],
	privacy: ["2027-01-10.54e37303"],
	trackRecord: ["2027-01-10.10cac972"],
};

export const currentVersion = (purpose) => CONSENT_VERSIONS[purpose].at(-1);

/** What a client that has shown today's texts for `purposes` sends. */
export const consentTo = (purposes) =>
	Object.fromEntries(purposes.map((purpose) => [purpose, currentVersion(purpose)]));

/** An older app shows an older text, so the version that it showed is the one that is recorded. */
export const consentSchema = z.object(
	Object.fromEntries(
		Object.entries(CONSENT_VERSIONS).map(([purpose, versions]) => [
			purpose,
			z.enum(versions).optional(),
		]),
	),
);

/** Those of `purposes` whose current text has no standing consent among `records`. */
export const lackingConsent = (records, purposes) =>
	purposes.filter(
		(wanted) =>
			!records.some(
				({ purpose, version, withdrawnAt }) =>
					purpose === wanted && version === currentVersion(wanted) && !withdrawnAt,
			),
	);
