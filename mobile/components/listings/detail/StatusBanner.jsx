import { useTranslation } from "../../../src/locales/useTranslation";
import { Banner } from "../../ui";

/** What a reserved or finished deal means for the buyer who is looking at it. */
export default function StatusBanner({ listing: { status, reservedThreadId } }) {
	const { t } = useTranslation();
	if (status === "open") return null;
	if (status === "done")
		return <Banner hue="slate" icon="checkmark-circle" message={t("listings.detail.done")} />;
	// The server sends `reservedThreadId` only to the seller and the buyer who holds the reservation.
	return reservedThreadId ? (
		<Banner hue="green" icon="bookmark" message={t("listings.detail.reservedForMe")} />
	) : (
		<Banner icon="bookmark" message={t("listings.detail.reserved")} />
	);
}
