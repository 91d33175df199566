import { useTranslation } from "../../src/locales/useTranslation";
import { Badge } from "../ui";

export const STAGE_HUES = {
	offered: "amber",
	signed: "green",
	outdated: "slate",
	withdrawn: "slate",
	issued: "amber",
	paid: "sky",
	received: "green",
	replaced: "slate",
};

export default function StageBadge({ stage }) {
	const { t } = useTranslation();
	return <Badge hue={STAGE_HUES[stage]} label={t(`papers.stage.${stage}`)} />;
}
