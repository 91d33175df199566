import { formatDistance } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatHours, formatWon } from "../../utils/format";
import { PERIOD_HUES } from "../../utils/options";
import { formatWorkDays } from "../../utils/postText";
import { Card, Fact, Stack, Text } from "../ui";
import JobBadges from "./JobBadges";

/** A job in a list: how far, how much and when. */
function JobCard({ item: post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Card
			testID="job"
			hue={PERIOD_HUES[post.period]}
			onPress={() => navigation.navigate("JobDetail", { id: post.id })}
		>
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
			<JobBadges post={post} />
		</Card>
	);
}

export default memo(JobCard);
