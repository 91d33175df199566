import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useAppliedMark } from "../../hooks/applications/useApplications";
import { PERIOD_HUES } from "../../utils/text/options";
import { appliedLook } from "../../utils/text/peopleText";
import { Badge, Card } from "../ui";
import PostSummary from "./PostSummary";

function AppliedBadge({ postId }) {
	useTranslation();
	const status = useAppliedMark(postId);
	if (!status) return null;
	return <Badge hue={status === "withdrawn" ? "slate" : "green"} {...appliedLook(status)} />;
}

function PostCard({ item: post }) {
	const navigation = useNavigation();
	return (
		<Card
			testID="job"
			hue={PERIOD_HUES[post.period]}
			onPress={() => navigation.navigate("PostDetail", { id: post.id })}
		>
			<PostSummary post={post}>
				<AppliedBadge postId={post.id} />
			</PostSummary>
		</Card>
	);
}

export default memo(PostCard);
