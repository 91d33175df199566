import { useNavigation } from "@react-navigation/native";
import { usePost } from "../../hooks/posts/usePosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatHourlyEquivalent, formatShift, formatWage } from "../../utils/text/postText";
import { Badge } from "../ui";
import PinnedRow from "./PinnedRow";

/** The post that a chat is about. If the post has been deleted, only its title is left to show. */
export default function PinnedPost({ thread, badge }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data, error } = usePost(thread.subjectId);
	const isGone = error?.status === 404 || error?.status === 403;
	const post = isGone ? undefined : data;
	const title = post?.title ?? thread.title;
	if (!title) return null;

	const isClosed = isGone || post?.status === "closed";
	const open = () => navigation.navigate("PostDetail", { id: thread.subjectId }, { pop: true });
	return (
		<PinnedRow
			icon="briefcase"
			title={title}
			detail={
				post &&
				[formatWage(post), formatHourlyEquivalent(post), formatShift(post)]
					.filter(Boolean)
					.join(" · ")
			}
			badge={badge ?? (isClosed && <Badge label={t("people.closed")} />)}
			onPress={isGone ? undefined : open}
		/>
	);
}
