import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatHours } from "../../utils/text/format";
import { formatWage, formatWorkDays } from "../../utils/text/postText";
import PeriodBadge from "../posts/PeriodBadge";
import { Badge, Card, Fact, Stack, Text } from "../ui";
import PostActions from "./PostActions";
import StatusBadge, { STATUS_HUES } from "../posts/StatusBadge";

/** Shows one of the owner's posts on the dashboard, with its counts of applicants and hires. */
function OwnPostCard({ item: post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Card
			testID="post"
			hue={post.held ? "rose" : STATUS_HUES[post.status]}
			onPress={() => navigation.navigate("PostDetail", { id: post.id })}
			actions={<PostActions post={post} main={post.newApplicantCount > 0 ? "Applicants" : null} />}
		>
			<Stack row wrap gap="xs">
				<StatusBadge status={post.status} held={post.held} />
				<PeriodBadge period={post.period} />
				{post.newApplicantCount > 0 && (
					<Badge
						hue="amber"
						icon="mail-unread"
						label={t("publishing.newApplicants", { number: post.newApplicantCount })}
					/>
				)}
			</Stack>
			<Stack gap="xxs">
				<Text variant="heading" numberOfLines={2}>
					{post.title}
				</Text>
				<Text variant="caption" tone="secondary">
					{post.shopName} · {formatWage(post)}
				</Text>
				<Text variant="caption" tone="secondary">
					{formatWorkDays(post)} {formatHours(post)}
				</Text>
			</Stack>
			{post.status !== "draft" && (
				<Stack row wrap>
					<Fact strong={post.applicantCount > 0} icon="people">
						{t("publishing.applicantCount", { count: post.applicantCount })}
					</Fact>
					<Fact icon="checkmark-circle">
						{t("publishing.hired", { hired: post.hireCount, wanted: post.headcount })}
					</Fact>
				</Stack>
			)}
		</Card>
	);
}

export default memo(OwnPostCard);
