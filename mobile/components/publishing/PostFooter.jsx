import { useApplicantCounts } from "../../hooks/applications/useApplicants";
import PostActions from "./PostActions";

/** The foot of an owner's own post. Until someone applies, it points her to the matches. */
export default function PostFooter({ post }) {
	const byStatus = useApplicantCounts(post.id).data?.byStatus ?? {};
	const hasApplicants = Object.values(byStatus).some((count) => count > 0);
	const whileOpen = hasApplicants ? "Applicants" : "Recommended";
	return <PostActions post={post} main={post.status === "open" ? whileOpen : "PostEditor"} />;
}
