import { useTranslation } from "react-i18next";
import { Screen } from "../../ui";

export default function Home() {
	const { t } = useTranslation();
	return <Screen title={t("common.tabs.Home")} />;
}
