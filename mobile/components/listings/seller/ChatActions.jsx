import { useChangeListing, useRevealListing } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Button } from "../../ui";

export function RevealButton({ thread }) {
	const { t } = useTranslation();
	const reveal = useRevealListing(thread);
	return (
		<Button
			grow
			kind="quiet"
			icon="lock-open"
			label={t("listings.chat.reveal")}
			busy={reveal.pending}
			onPress={reveal.run}
		/>
	);
}

export function ReserveButton({ thread }) {
	const { t } = useTranslation();
	const change = useChangeListing(thread.subjectId, {
		ask: {
			title: t("listings.chat.reserveTitle", { name: thread.peer.displayName }),
			message: t("listings.seller.reserveHint"),
			confirmLabel: t("listings.chat.reserve"),
		},
	});
	return (
		<Button
			grow
			kind="quiet"
			icon="bookmark-outline"
			label={t("listings.chat.reserve")}
			busy={change.pending}
			onPress={() => change.run({ status: "reserved", reservedThreadId: thread.id })}
		/>
	);
}
