import { useHolds } from "../../../hooks/moderation/useStanding";
import { useTranslation } from "../../../src/locales/useTranslation";
import HoldCard from "../../moderation/HoldCard";
import { QueryList } from "../../shared";
import { EmptyState, Screen } from "../../ui";

const keyOf = (hold) => hold.targetId;

export default function Holds() {
	const { t } = useTranslation();
	return (
		<Screen title={t("moderation.hold.title")}>
			<QueryList
				query={useHolds()}
				row={HoldCard}
				keyOf={keyOf}
				empty={<EmptyState icon="shield-checkmark-outline" title={t("moderation.hold.none")} />}
			/>
		</Screen>
	);
}
