import { useTranslation } from "../../src/locales/useTranslation";
import { Badge } from "../ui";
import TagBadges from "./TagBadges";

export default function TrackRecordBadges({ record: { finishedShifts, praise } }) {
	const { t } = useTranslation();
	return (
		<TagBadges tags={praise}>
			<Badge
				hue="sky"
				icon="checkmark-done"
				label={t("reputation.record.finished", { shifts: finishedShifts })}
			/>
		</TagBadges>
	);
}
