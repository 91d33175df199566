import { useTranslation } from "react-i18next";
import { Screen } from "../ui";

export default function Neighbourhood() {
	const { t } = useTranslation();
	return <Screen title={t("common.tabs.Neighbourhood")} />;
}
