import PostBadges from "./PostBadges";
import PostLines from "./PostLines";

/** A post as Home's card shows it. `children` are badges that go first. */
export default function PostSummary({ post, children }) {
	return (
		<>
			<PostLines post={post} />
			<PostBadges post={post}>{children}</PostBadges>
		</>
	);
}
