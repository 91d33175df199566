import { useNavigation } from "@react-navigation/native";
import { useConsents } from "../../hooks/account/usePrivacy";
import { useTranslation } from "../../src/locales/useTranslation";
import { Banner, Button } from "../ui";

/** This banner stays while a required consent is missing. The rest of the app still works. */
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
