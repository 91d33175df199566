import JobBadges from "./JobBadges";
import JobLines from "./JobLines";

/** A job as Home's card tells it. `children` are badges that go first. */
export default function JobSummary({ post, children }) {
	return (
		<>
			<JobLines post={post} />
			<JobBadges post={post}>{children}</JobBadges>
		</>
	);
}
