import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useAppliedMark } from "../../hooks/useApplications";
import { PERIOD_HUES } from "../../utils/options";
import { appliedLook } from "../../utils/peopleText";
import { Badge, Card } from "../ui";
import JobSummary from "./JobSummary";

function AppliedBadge({ postId }) {
	useTranslation();
	const status = useAppliedMark(postId);
	if (!status) return null;
	return <Badge hue={status === "withdrawn" ? "slate" : "green"} {...appliedLook(status)} />;
}

function JobCard({ item: post }) {
	const navigation = useNavigation();
	return (
		<Card
			testID="job"
			hue={PERIOD_HUES[post.period]}
			onPress={() => navigation.navigate("JobDetail", { id: post.id })}
		>
			<JobSummary post={post}>
				<AppliedBadge postId={post.id} />
			</JobSummary>
		</Card>
	);
}

export default memo(JobCard);
