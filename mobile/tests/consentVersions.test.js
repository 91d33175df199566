import { createHash } from "node:crypto";
import { CONSENT_VERSIONS, currentVersion } from "@local-part-time-job/domain";
import en from "../src/locales/en";
import ko from "../src/locales/ko";

const WORDS = {
	age: ({ account }) => account.consent.age,
	terms: ({ account, settings }) => [account.consent.terms, settings.terms],
	privacy: ({ account, settings }) => [account.consent.privacy, settings.privacy],
	trackRecord: ({ reputation }) => reputation.sharing,
};

// On a failure, add "TODAY.FINGERPRINT" to the end of that list in domain/consents.js.
test.each(Object.keys(CONSENT_VERSIONS))(
	"the text of %s is that of its latest version",
	(purpose) => {
		const words = JSON.stringify([ko, en].map(WORDS[purpose]));
		const fingerprint = createHash("sha256").update(words).digest("hex").slice(0, 8);
		expect(currentVersion(purpose).split(".")[1]).toBe(fingerprint);
	},
);
