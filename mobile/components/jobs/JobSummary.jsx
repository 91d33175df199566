import { formatDistance } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatHours, formatWon } from "../../utils/format";
import { formatWorkDays } from "../../utils/postText";
import { Fact, Stack, Text } from "../ui";
import JobBadges from "./JobBadges";

/** A job as a card tells it: how far, how much and when. `children` are badges that go first. */
export default function JobSummary({ post, children }) {
	const { t } = useTranslation();
	return (
		<>
			<Stack gap="xxs">
				<Stack row gap="sm" justify="space-between">
					<Text variant="caption" tone="secondary" numberOfLines={1} grow>
						{post.shopName}
					</Text>
					{post.distanceM !== undefined && (
						<Fact strong icon="navigate">
							{formatDistance(post.distanceM)}
						</Fact>
					)}
				</Stack>
				<Text variant="heading" numberOfLines={2}>
					{post.title}
				</Text>
				<Stack row wrap gap="xxs" align="baseline" justify="space-between">
					<Text variant="label" tone="accent">
						{t("jobs.perHour", { wage: formatWon(post.hourlyWage) })}
					</Text>
					<Text variant="caption" tone="secondary">
						{formatWorkDays(post)} {formatHours(post)}
					</Text>
				</Stack>
			</Stack>
			<JobBadges post={post}>{children}</JobBadges>
		</>
	);
}
