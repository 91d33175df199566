import { z } from "zod";

/**
 * Lists every published version of each text that a user can agree to, oldest first. A version is a
 * date and a fingerprint of the words, so mobile/tests/consentVersions.test.js fails if a text
 * changes without a new version.
 */
export const CONSENT_VERSIONS = {
	age: ["2027-01-10.8125daaa"],
	terms: ["2027-01-10.dd556796"],
	privacy: ["2027-01-10.54e37303"],
	trackRecord: ["2027-01-10.10cac972"],
};

export const currentVersion = (purpose) => CONSENT_VERSIONS[purpose].at(-1);

/** Gives the body that a client sends once the user has agreed to today's texts for `purposes`. */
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

/**
 * Gives those of `purposes` for which `records` hold no unwithdrawn consent to the current text.
 */
export const lackingConsent = (records, purposes) =>
	purposes.filter(
		(wanted) =>
			!records.some(
				({ purpose, version, withdrawnAt }) =>
					purpose === wanted && version === currentVersion(wanted) && !withdrawnAt,
			),
	);
