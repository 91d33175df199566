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
 * The badges that say where a card stands. A closed post is mentioned only to someone who was not
 * hired. It is not mentioned for an offer that asks a regular back, which can be answered although
 * its post was never open.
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
