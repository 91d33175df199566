import { useTranslation } from "../../src/locales/useTranslation";
import { shownStanding, shownStatus, STATUS_HUES } from "../../utils/text/peopleText";
import { Badge } from "../ui";

function Status({ status }) {
	const { t } = useTranslation();
	return <Badge label={t(`people.status.${status}`)} hue={STATUS_HUES[status]} />;
}

/** Shows the status of one application or offer. */
export const StatusBadge = ({ record }) => <Status status={shownStatus(record)} />;

/** Says whether the seeker on a card is hired now, or was hired and has finished. */
export const wasHired = ({ standing }) => standing === "hired" || standing === "ended";

/**
 * Shows a card's standing, and adds a badge if its post is closed. That badge is left out for
 * someone who was hired. It is also left out while an offer is unanswered, because an offer that
 * asks a regular back can be answered even though its post was never open.
 */
export default function StatusBadges({ card }) {
	const { t } = useTranslation();
	return (
		<>
			<Status status={shownStanding(card)} />
			{card.post.status === "closed" && !wasHired(card) && card.offer?.status !== "sent" && (
				<Badge label={t("people.closed")} icon="lock-closed" />
			)}
		</>
	);
}
