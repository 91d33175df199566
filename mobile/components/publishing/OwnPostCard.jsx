import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatShift, formatWage } from "../../utils/text/postText";
import StatusBadge, { STATUS_HUES } from "../posts/StatusBadge";
import { Badge, Button, Card, Stack, Text } from "../ui";

/** Gives the one step that a post most needs, as a text's key, a screen and its params. */
function nextStepOf({ id, status, held, applicantCount, newApplicantCount, hireCount }) {
	if (status === "draft") return ["publishing.resumeDraft", "PostEditor", { id }];
	if (held || applicantCount + newApplicantCount + hireCount > 0)
		return ["publishing.applicants", "Applicants", { id }];
	return status === "open"
		? ["publishing.recommended", "Recommended", { id }]
		: ["publishing.again", "PostEditor", { from: id }];
}

/**
 * Shows one of the owner's posts on the dashboard, with its counts of applicants and hires.
 * `showsShop` adds the shop's name, for a list that covers several shops.
 */
function OwnPostCard({ item: post, showsShop }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const [label, screen, params] = nextStepOf(post);
	const isOpen = post.status === "open" && !post.held;
	const actions = (
		<>
			{post.status !== "draft" && (
				<Text variant="caption" tone="secondary" style={styles.progress}>
					{t("publishing.applicantCount", { count: post.applicantCount })}
					{"\n"}
					{t("publishing.hired", { hired: post.hireCount, wanted: post.headcount })}
				</Text>
			)}
			<Button
				kind="quiet"
				grow
				label={t(label)}
				onPress={() => navigation.navigate(screen, params)}
			/>
		</>
	);
	return (
		<Card
			testID="post"
			hue={post.held ? "rose" : STATUS_HUES[post.status]}
			onPress={() => navigation.navigate("PostDetail", { id: post.id })}
			actions={actions}
		>
			<Stack row wrap gap="xs" justify="space-between">
				<Text variant="heading" numberOfLines={2}>
					{post.title}
				</Text>
				{!isOpen && <StatusBadge status={post.status} held={post.held} />}
				{post.newApplicantCount > 0 && (
					<Badge
						hue="amber"
						label={t("publishing.newApplicants", { number: post.newApplicantCount })}
					/>
				)}
			</Stack>
			{showsShop && (
				<Text variant="caption" tone="secondary" numberOfLines={1} style={styles.terms}>
					{post.shopName}
				</Text>
			)}
			<Text variant="caption" tone="secondary" style={styles.terms}>
				{formatShift(post)} · {formatWage(post)}
			</Text>
		</Card>
	);
}

export default memo(OwnPostCard);

const useStyles = makeStyles(({ space }) => ({
	terms: { marginVertical: -space.xs },
	// The counts take the spare room, so the button stretches only on a line of its own.
	progress: { flexGrow: 100, paddingLeft: space.xs },
}));
