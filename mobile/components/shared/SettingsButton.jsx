import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../ui";

/** Leads to the app's permissions in the system settings. A page cannot open its browser's. */
export default function SettingsButton() {
	const { t } = useTranslation();
	if (Platform.OS === "web") return null;
	return <Button kind="link" label={t("map.openSettings")} onPress={openSettings} />;
}
