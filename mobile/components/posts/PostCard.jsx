import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useAppliedMark } from "../../hooks/applications/useApplications";
import { useTranslation } from "../../src/locales/useTranslation";
import { useIsGuest, useIsMine } from "../../src/stores/useSessionStore";
import { makeStyles } from "../../src/styles/theming";
import { PERIOD_HUES } from "../../utils/text/options";
import { appliedLook } from "../../utils/text/peopleText";
import { Badge, Card } from "../ui";
import PostBadges from "./PostBadges";
import PostLines from "./PostLines";
import SaveButton from "./SaveButton";
import StatusBadge from "./StatusBadge";

function AppliedBadge({ postId }) {
	useTranslation();
	const status = useAppliedMark(postId);
	if (!status) return null;
	return <Badge hue={status === "withdrawn" ? "slate" : "green"} {...appliedLook(status)} />;
}

/**
 * `via` says that this list was reached by a shared link, and is passed on to the post's screen.
 */
function PostCard({ item: post, via }) {
	const navigation = useNavigation();
	const styles = useStyles();
	const isGuest = useIsGuest();
	const isMine = useIsMine(post);
	return (
		<Card
			testID="job"
			hue={post.status === "open" ? PERIOD_HUES[post.period] : "slate"}
			onPress={() => navigation.navigate("PostDetail", { id: post.id, ...(via && { via }) })}
			corner={!isMine && <SaveButton postId={post.id} />}
		>
			<PostLines post={post} />
			<PostBadges post={post} style={styles.badges}>
				{post.status !== "open" && <StatusBadge status={post.status} />}
				{!isGuest && <AppliedBadge postId={post.id} />}
			</PostBadges>
		</Card>
	);
}

export default memo(PostCard);

const useStyles = makeStyles(({ size, space }) => ({
	badges: { paddingRight: size.touch - space.md },
}));
