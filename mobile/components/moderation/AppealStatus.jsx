import { useTranslation } from "../../src/locales/useTranslation";
import { Banner } from "../ui";

export default function AppealStatus({ appeal }) {
	const { t } = useTranslation();
	if (!appeal) return null;
	const isPending = appeal.status === "pending";
	return (
		<Banner
			hue={isPending ? "sky" : "slate"}
			icon={isPending ? "time" : "information-circle"}
			message={[t(`moderation.appeal.${appeal.status}`), appeal.answer].filter(Boolean).join("\n")}
		/>
	);
}
