import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePost } from "../../hooks/usePosts";
import { makeStyles } from "../../src/styles/theming";
import { formatHours, formatWon } from "../../utils/format";
import { formatWorkDays } from "../../utils/postText";
import { Badge, Icon, Stack, Tappable, Text } from "../ui";

/** The job that a chat is about. A chat outlives its post, and then only the title is left. */
export default function PinnedJob({ thread, brief }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const { data, error } = usePost(thread.subjectId);
	const isGone = error?.status === 404 || error?.status === 403;
	const post = isGone ? undefined : data;
	const title = post?.title ?? thread.title;
	if (!title) return null;

	return (
		<Tappable
			disabled={isGone}
			onPress={() => navigation.navigate("JobDetail", { id: thread.subjectId }, { pop: true })}
			style={styles.card}
		>
			<Stack grow gap="xxs">
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
				{post && !brief && (
					<>
						<Text variant="caption" tone="accent" numberOfLines={1}>
							{t("jobs.perHour", { wage: formatWon(post.hourlyWage) })} · {post.shopName}
						</Text>
						<Text variant="caption" tone="secondary" numberOfLines={1}>
							{formatWorkDays(post)} {formatHours(post)}
						</Text>
					</>
				)}
			</Stack>
			{(isGone || post?.status === "closed") && <Badge label={t("chat.job.closed")} />}
			{!isGone && <Icon name="chevron-forward" />}
		</Tappable>
	);
}

const useStyles = makeStyles(({ colors, hues, radius, size, space }) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.md,
		borderLeftWidth: size.strip,
		borderLeftColor: hues.amber.solid,
		backgroundColor: colors.raised,
	},
}));
