import { useTranslation } from "../../src/locales/useTranslation";
import { radiusOptions } from "../../utils/text/options";
import { Pills } from "../ui";

export default function RadiusPills({ radii, ...props }) {
	const { t } = useTranslation();
	return <Pills label={t("common.radius")} options={radiusOptions(radii)} {...props} />;
}
