import { useNavigation } from "@react-navigation/native";
import { shownStatus, STATUS_HUES } from "../../utils/text/peopleText";
import { Card } from "../ui";
import AppliedTerms from "./AppliedTerms";
import StatusBadges from "../people/StatusBadges";

/** An application or offer in the seeker's list. It opens its job for as long as that exists. */
export default function MyPostCard({ record, note, changesTitle, actions, children }) {
	const navigation = useNavigation();
	const openPost = () => navigation.navigate("PostDetail", { id: record.jobPostId });
	return (
		<Card
			testID="my post"
			hue={STATUS_HUES[shownStatus(record)]}
			onPress={record.post.deleted ? undefined : openPost}
			actions={actions}
		>
			<StatusBadges record={record} note={note} />
			<AppliedTerms post={record.post} changes={record.postChanges} changesTitle={changesTitle} />
			{children}
		</Card>
	);
}
