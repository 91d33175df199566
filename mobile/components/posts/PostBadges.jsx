import { CATALOGUE, groupDigits } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatAge } from "../../utils/text/filterText";
import { formatMonths, formatWon } from "../../utils/text/format";
import { formatTrade } from "../../utils/text/postText";
import { Badge, Stack, Text } from "../ui";
import PeriodBadge from "./PeriodBadge";

/** Shows a post's period, trade and perks as badges. `children` are extra badges that go first. */
export default function PostBadges({ post, style, children }) {
	const { t } = useTranslation();
	const { icon, hue } = CATALOGUE[post.category];
	const notes = [
		post.perDeliveryFee > 0 && t("posts.badge.fee", { fee: formatWon(post.perDeliveryFee) }),
		post.vehicle && t(`trade.vehicle.${post.vehicle}`),
		post.guestCount && t("posts.badge.guests", { guests: groupDigits(post.guestCount) }),
		post.minExperienceMonths > 0 &&
			t("posts.badge.experience", { time: formatMonths(post.minExperienceMonths) }),
		post.beginnersWelcome && t("posts.badge.beginners"),
		post.mealsProvided && t("posts.badge.meals"),
		post.adultsOnly && t("posts.field.adultsOnly"),
		post.status === "open" && post.publishedAt && formatAge(post.publishedAt),
	].filter(Boolean);
	return (
		<Stack row wrap gap="xs" style={style}>
			{children}
			<PeriodBadge period={post.period} />
			<Badge icon={icon} hue={hue} label={formatTrade(post)} />
			{post.shopChecked && <Badge icon="shield-checkmark" hue="green" label={t("shops.checked")} />}
			{post.paidSameDay && <Badge icon="cash" hue="amber" label={t("posts.field.paidSameDay")} />}
			{notes.length > 0 && (
				<Text variant="tiny" tone="secondary">
					{notes.join(" · ")}
				</Text>
			)}
		</Stack>
	);
}
