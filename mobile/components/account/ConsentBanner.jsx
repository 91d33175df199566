import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConsents } from "../../hooks/account/usePrivacy";
import { Banner, Button } from "../ui";

/** A banner that stays while a required consent is missing. It blocks nothing. */
export default function ConsentBanner() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!useConsents().data?.due.length) return null;
	return (
		<Banner hue="sky" icon="document-text" message={t("privacy.consents.banner")}>
			<Button
				kind="link"
				label={t("privacy.consents.open")}
				onPress={() => navigation.navigate("Consents")}
			/>
		</Banner>
	);
}
