import { APPLICANT_STANDINGS } from "@local-part-time-job/domain";
import { useApplicantCounts } from "../../hooks/applications/useApplicants";
import PostActions from "./PostActions";

/**
 * The footer of an owner's own post. Until someone applies, it points the owner to the best
 * matches.
 */
export default function PostFooter({ post }) {
	const byStanding = useApplicantCounts({ postId: post.id }).data?.byStanding ?? {};
	const hasApplicants = APPLICANT_STANDINGS.some((standing) => byStanding[standing] > 0);
	if (post.held) return <PostActions post={post} />;
	const whileOpen = hasApplicants ? "Applicants" : "Recommended";
	return <PostActions post={post} main={post.status === "open" ? whileOpen : "PostEditor"} />;
}
