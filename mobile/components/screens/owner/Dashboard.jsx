import { useTranslation } from "react-i18next";
import { Screen } from "../../ui";

export default function Dashboard() {
	const { t } = useTranslation();
	return <Screen title={t("common.tabs.Dashboard")} />;
}
