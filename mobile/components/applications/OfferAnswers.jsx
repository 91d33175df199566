import { useTranslation } from "react-i18next";
import { useOfferAnswers } from "../../hooks/applications/useOffers";
import { Button } from "../ui";

export default function OfferAnswers({ id }) {
	const { t } = useTranslation();
	const { accept, decline } = useOfferAnswers(id);
	return (
		<>
			<Button
				grow
				kind="quiet"
				label={t("people.mine.decline")}
				busy={decline.pending}
				onPress={decline.run}
			/>
			<Button grow label={t("people.mine.accept")} busy={accept.pending} onPress={accept.run} />
		</>
	);
}
