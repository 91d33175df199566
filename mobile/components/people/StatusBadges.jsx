import { useTranslation } from "react-i18next";
import { shownStanding, shownStatus, STATUS_HUES } from "../../utils/text/peopleText";
import { Badge } from "../ui";

function Status({ status }) {
	const { t } = useTranslation();
	return <Badge label={t(`people.status.${status}`)} hue={STATUS_HUES[status]} />;
}

/** Where one application or offer stands. */
export const StatusBadge = ({ record }) => <Status status={shownStatus(record)} />;

/** Whether the person on a card holds the job, or once did. */
export const isHeld = ({ standing }) => standing === "hired" || standing === "ended";

/**
 * Where a card stands. That its post has closed matters only to someone who did not get the job.
 * An offer that asks a regular back can be answered though its post was never open.
 */
export default function StatusBadges({ card }) {
	const { t } = useTranslation();
	return (
		<>
			<Status status={shownStanding(card)} />
			{card.post.status === "closed" && !isHeld(card) && card.offer?.status !== "sent" && (
				<Badge label={t("people.closed")} icon="lock-closed" />
			)}
		</>
	);
}
