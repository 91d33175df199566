import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { PERIOD_HUES } from "../../utils/options";
import { Card } from "../ui";
import JobSummary from "./JobSummary";

function JobCard({ item: post }) {
	const navigation = useNavigation();
	return (
		<Card
			testID="job"
			hue={PERIOD_HUES[post.period]}
			onPress={() => navigation.navigate("JobDetail", { id: post.id })}
		>
			<JobSummary post={post} />
		</Card>
	);
}

export default memo(JobCard);
