import { currentVersion, HOUR_MS } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import {
	downloadOwnData,
	fetchConsents,
	fetchLocationUses,
	giveConsents,
} from "../../services/privacyService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

/**
 * Leaves out any consent whose text on the server is not the version built into this app, since the
 * user could not read what they were agreeing to.
 */
const withAskable = (consents) => ({
	...consents,
	due: consents.due.filter((purpose) => consents.versions[purpose] === currentVersion(purpose)),
});

export const useConsents = () =>
	useQuery({
		queryKey: ["consents"],
		queryFn: fetchConsents,
		select: withAskable,
		staleTime: HOUR_MS,
		enabled: !useIsGuest(),
	});

/** `run(purposes)` records the user's consent to each of those purposes. */
export function useGiveConsents(onDone) {
	const { t } = useTranslation();
	return useAction(giveConsents, {
		changes: ["consents"],
		success: t("privacy.consents.thanks"),
		onDone,
	});
}

export const useLocationUses = () => usePagedQuery(["locationUses"], fetchLocationUses);

export function useDownload() {
	const { t } = useTranslation();
	return useAction(downloadOwnData, {
		changes: [],
		ask: {
			title: t("privacy.download.title"),
			message: t("privacy.download.caution"),
			confirmLabel: t("privacy.download.action"),
		},
	});
}
