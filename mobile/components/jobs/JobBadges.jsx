import { CATALOGUE, groupDigits } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatMonths, formatWon } from "../../utils/format";
import { formatTrade } from "../../utils/postText";
import { Badge, Stack, Text } from "../ui";
import PeriodBadge from "./PeriodBadge";

/** What kind of job this is, at a glance. `children` are badges that go first. */
export default function JobBadges({ post, children }) {
	const { t } = useTranslation();
	const { icon, hue } = CATALOGUE[post.category];
	const notes = [
		post.perDeliveryFee > 0 && t("jobs.badge.fee", { fee: formatWon(post.perDeliveryFee) }),
		post.vehicle && t(`trade.vehicle.${post.vehicle}`),
		post.guestCount && t("jobs.badge.guests", { guests: groupDigits(post.guestCount) }),
		post.minExperienceMonths > 0 &&
			t("jobs.badge.experience", { time: formatMonths(post.minExperienceMonths) }),
		post.beginnersWelcome && t("jobs.badge.beginners"),
		post.mealsProvided && t("jobs.badge.meals"),
		post.adultsOnly && t("jobs.field.adultsOnly"),
	].filter(Boolean);
	return (
		<Stack row wrap gap="xs">
			{children}
			<PeriodBadge period={post.period} />
			<Badge icon={icon} hue={hue} label={formatTrade(post)} />
			{notes.length > 0 && (
				<Text variant="tiny" tone="secondary">
					{notes.join(" · ")}
				</Text>
			)}
		</Stack>
	);
}
