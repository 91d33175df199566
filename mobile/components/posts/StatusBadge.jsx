import { useTranslation } from "react-i18next";
import { Badge } from "../ui";

export const STATUS_HUES = { open: "green", draft: "sky", closed: "slate" };

export default function StatusBadge({ status }) {
	const { t } = useTranslation();
	return <Badge hue={STATUS_HUES[status]} label={t(`publishing.status.${status}`)} />;
}
