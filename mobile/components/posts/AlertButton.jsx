import { MINUTE_MS } from "@local-part-time-job/domain";
import { useJoin } from "../../hooks/account/useJoin";
import { useOrigin } from "../../hooks/map/useOrigin";
import {
	isSameSearch,
	searchAt,
	useSavedSearches,
	useSaveSearch,
} from "../../hooks/posts/useSaved";
import { useTranslation } from "../../src/locales/useTranslation";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { Button } from "../ui";

/** Saves the current `filters` and origin as a search, so that the user is told of new matches. */
export default function AlertButton({ filters, kind = "link" }) {
	const { t } = useTranslation();
	const { point } = useOrigin();
	const isGuest = useIsGuest();
	const askToJoin = useJoin();
	// This button comes back with each change of filter, and any change to a search refreshes it.
	const kept = useSavedSearches({ enabled: !isGuest, staleTime: MINUTE_MS }).data;
	const save = useSaveSearch();
	if (!point) return null;

	const search = searchAt(point, filters);
	const isKept = !isGuest && kept?.some((other) => isSameSearch(other, search));
	return (
		<Button
			kind={kind}
			icon={isKept ? "notifications" : "notifications-outline"}
			label={t(isKept ? "finding.alerts.on" : "finding.alerts.add")}
			disabled={isKept}
			busy={save.pending}
			onPress={() => (isGuest ? askToJoin({ action: "alert", search }) : save.run(search))}
		/>
	);
}
