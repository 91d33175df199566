import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Banner, Tappable } from "../ui";

export default function DeniedBanner() {
	const { t } = useTranslation();
	// A web page cannot open the browser's settings, so this banner is not a link.
	if (Platform.OS === "web")
		return <Banner icon="location-outline" message={t("map.origin.deniedInBrowser")} />;
	return (
		<Tappable role="link" onPress={openSettings}>
			<Banner icon="settings-outline" message={t("map.origin.denied")} />
		</Tappable>
	);
}
