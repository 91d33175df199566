import { useTranslation } from "../../src/locales/useTranslation";
import { Badge } from "../ui";

export const STATUS_HUES = { open: "green", draft: "sky", closed: "slate" };

export default function StatusBadge({ status, held }) {
	const { t } = useTranslation();
	if (held && status === "open")
		return <Badge hue="rose" icon="eye-off" label={t("moderation.hold.badge")} />;
	return <Badge hue={STATUS_HUES[status]} label={t(`publishing.status.${status}`)} />;
}
