import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { SettingsButton } from "../shared";
import { Banner } from "../ui";

export default function DeniedBanner() {
	const { t } = useTranslation();
	if (Platform.OS === "web")
		return <Banner icon="location-outline" message={t("map.origin.deniedInBrowser")} />;
	return (
		<Banner icon="location-outline" message={t("map.origin.denied")}>
			<SettingsButton />
		</Banner>
	);
}
