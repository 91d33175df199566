import { useNavigation } from "@react-navigation/native";
import { shownStatus, STATUS_HUES } from "../../utils/peopleText";
import { Card } from "../ui";
import PostTerms from "./PostTerms";
import StatusBadges from "../people/StatusBadges";

/** An application or offer in the seeker's list. It opens its job for as long as that exists. */
export default function MyJobCard({ record, note, changesTitle, actions, children }) {
	const navigation = useNavigation();
	const openJob = () => navigation.navigate("JobDetail", { id: record.jobPostId });
	return (
		<Card
			testID="my job"
			hue={STATUS_HUES[shownStatus(record)]}
			onPress={record.post.deleted ? undefined : openJob}
			actions={actions}
		>
			<StatusBadges record={record} note={note} />
			<PostTerms post={record.post} changes={record.postChanges} changesTitle={changesTitle} />
			{children}
		</Card>
	);
}
