import { latestTermsOf } from "../../hooks/applications/seenTerms";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDateline } from "../../utils/text/peopleText";
import { formatHireDates } from "../../utils/text/termsText";
import ChangedTerms from "../hires/ChangedTerms";
import Quote from "../people/Quote";
import StatusBadges, { wasHired } from "../people/StatusBadges";
import { Badge, Fact, Stack, Text } from "../ui";

export const isWaiting = ({ standing }) => standing === "submitted" || standing === "reviewed";

export const isAnswerable = (card) => card.offer?.status === "sent" && !wasHired(card);

function HireLines({ hire }) {
	return (
		<>
			<Fact icon="calendar-outline">{formatHireDates(hire)}</Fact>
			<Fact icon="location-outline">{hire.terms.addressText}</Fact>
		</>
	);
}

/**
 * Shows a seeker's standing on one post above `children`. Beneath them it shows where to report if
 * the seeker is hired, or which terms have changed if the decision is still to come.
 */
export default function StandingLines({ card, children }) {
	const { t } = useTranslation();
	const { application, offer, post } = card;
	const isLive = isWaiting(card) || isAnswerable(card);
	return (
		<>
			<Stack row wrap gap="xs">
				<StatusBadges card={card} />
				{isAnswerable(card) && post.adultsOnly && (
					<Badge hue="rose" icon="alert-circle" label={t("posts.field.adultsOnly")} />
				)}
				{!wasHired(card) && (
					<Text variant="caption" tone="secondary">
						{formatDateline(card)}
					</Text>
				)}
			</Stack>
			{children}
			{wasHired(card) && <HireLines hire={card.hire} />}
			{isLive && (
				<ChangedTerms
					title={t(`people.mine.${application ? "changedSinceApplying" : "changedSinceOffer"}`)}
					before={post}
					after={latestTermsOf(card)}
				/>
			)}
			{isLive && <Quote text={offer?.message} />}
		</>
	);
}
