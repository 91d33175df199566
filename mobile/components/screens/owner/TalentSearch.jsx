import { useTranslation } from "react-i18next";
import { Screen } from "../../ui";

export default function TalentSearch() {
	const { t } = useTranslation();
	return <Screen title={t("common.tabs.Talent")} />;
}
