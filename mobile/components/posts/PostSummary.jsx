import PostBadges from "./PostBadges";
import PostLines from "./PostLines";

/** A job as Home's card tells it. `children` are badges that go first. */
export default function PostSummary({ post, children }) {
	return (
		<>
			<PostLines post={post} />
			<PostBadges post={post}>{children}</PostBadges>
		</>
	);
}
