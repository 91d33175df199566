import { memo } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../src/styles/theming";
import { formatWeekdays, formatWhen } from "../../utils/text/format";
import { describeTrade, shownStanding, STATUS_HUES } from "../../utils/text/peopleText";
import { formatHireDates } from "../../utils/text/termsText";
import { Fact, Icon, Stack, Tappable, Text } from "../ui";
import ApplicantActions, { hasActions, WaitingOffer } from "./ApplicantActions";
import CandidateCard from "./CandidateCard";
import { summariseResume } from "./ResumeHeading";
import StatusBadges, { isHeld } from "./StatusBadges";

/**
 * Sums up the resume in two lines, or the profile if there is no resume. A tap opens it in full.
 */
function Brief({ card, onPress }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { application, profile } = card;
	const [label, title, line] = application
		? [
				t("people.resume.open", { title: application.resume.title }),
				application.resume.title,
				[summariseResume(t, application.resume), application.note].filter(Boolean).join(" · "),
			]
		: [
				t("people.resume.profile"),
				profile.categories.map((category) => describeTrade(profile, category)).join(" · "),
				profile.intro || formatWeekdays(profile.availableDays),
			];
	return (
		<Tappable label={label} onPress={onPress} style={styles.brief}>
			<Stack grow gap="xxs">
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
				{line ? (
					<Text variant="caption" tone="secondary" numberOfLines={1}>
						{line}
					</Text>
				) : null}
			</Stack>
			<Icon name="chevron-forward" />
		</Tappable>
	);
}

/**
 * Shows one seeker on one post, whether they applied or were sent an offer. `showsPost` adds the
 * post's title, for a list that covers several posts.
 */
function ApplicantCard({ item: card, showsPost, onOpen, onHire }) {
	const { t } = useTranslation();
	const { application, offer, profile, post, hire } = card;
	const when = formatWhen((application ?? offer).createdAt);
	const met = t(application ? "people.mine.appliedOn" : "people.mine.offeredOn", { when });
	return (
		<CandidateCard
			candidate={card}
			hue={STATUS_HUES[shownStanding(card)]}
			badges={<StatusBadges card={card} />}
			note={isHeld(card) ? formatHireDates(hire) : met}
			actions={hasActions(card) && <ApplicantActions card={card} onHire={onHire} />}
		>
			{showsPost && (
				<Fact icon="megaphone-outline">
					{post.title} · {post.shopName}
				</Fact>
			)}
			{offer?.status === "sent" && card.standing !== "offered" && <WaitingOffer card={card} />}
			{(application || profile) && <Brief card={card} onPress={() => onOpen(card)} />}
		</CandidateCard>
	);
}

export default memo(ApplicantCard);

const useStyles = makeStyles(({ space }) => ({
	brief: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		marginTop: -space.xs,
		marginBottom: -space.sm,
	},
}));
