import { isConfirmationDue } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChangeListing } from "../../../hooks/useListings";
import { Banner, Button } from "../../ui";

export default function ConfirmPrompt({ listing }) {
	const { t } = useTranslation();
	const [now] = useState(Date.now);
	const change = useChangeListing(listing.id, { success: t("premises.seller.confirmed") });
	if (!isConfirmationDue(listing, now)) return null;
	return (
		<Banner icon="alarm" message={t("premises.seller.confirmDue")}>
			<Button
				kind="link"
				label={t("premises.seller.confirm")}
				busy={change.pending}
				onPress={() => change.run({})}
			/>
		</Banner>
	);
}
