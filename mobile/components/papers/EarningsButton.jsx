import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";

export default function EarningsButton() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Button
			kind="link"
			icon="wallet-outline"
			label={t("papers.earnings.title")}
			onPress={() => navigation.navigate("Earnings")}
		/>
	);
}
