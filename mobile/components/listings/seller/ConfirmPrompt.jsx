import { isConfirmationDue } from "@local-part-time-job/domain";
import { useState } from "react";
import { useChangeListing } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Banner, Button } from "../../ui";

export default function ConfirmPrompt({ listing }) {
	const { t } = useTranslation();
	const [now] = useState(Date.now);
	const change = useChangeListing(listing.id, { success: t("listings.seller.confirmed") });
	if (!isConfirmationDue(listing, now)) return null;
	return (
		<Banner icon="alarm" message={t("listings.seller.confirmDue")}>
			<Button
				kind="link"
				label={t("listings.seller.confirm")}
				busy={change.pending}
				onPress={() => change.run({})}
			/>
		</Banner>
	);
}
