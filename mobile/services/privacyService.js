import { consentTo } from "@local-part-time-job/domain";
import { shareFile } from "../utils/device/shareFile";
import { today } from "../utils/text/format";
import { signIn } from "./accountService";
import { api } from "./httpClient";

export const fetchConsents = () => api.get("/me/consents");

export const giveConsents = (purposes) => api.put("/me/consents", consentTo(purposes));

export const withdrawConsent = (purpose) => api.delete(`/me/consents/${purpose}`);

/**
 * Creates the account and then records its consents. If that second call fails, the account still
 * exists, and the consent banner asks again.
 */
export async function signUp(values) {
	await signIn(values);
	await giveConsents(values.consents).catch(() => {});
}

export const fetchLocationUses = (cursor) => api.get("/me/location-uses", { cursor });

export async function downloadOwnData() {
	const text = JSON.stringify(await api.download("/me/data"), null, "\t");
	await shareFile(`my-data-${today()}.json`, text, "application/json");
}
