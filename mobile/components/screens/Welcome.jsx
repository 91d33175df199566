import { useTranslation } from "react-i18next";
import { Button, Screen } from "../ui";

export default function Welcome({ navigation }) {
	const { t } = useTranslation();
	return (
		<Screen
			title={t("common.appName")}
			footer={
				<Button grow label={t("account.signIn")} onPress={() => navigation.navigate("SignIn")} />
			}
		/>
	);
}
