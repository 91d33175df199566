import { useTranslation } from "react-i18next";
import { formatHours, formatWon } from "../../utils/text/format";
import { formatWorkDates, formatWorkDays } from "../../utils/text/postText";
import PostLines from "../posts/PostLines";
import { Banner } from "../ui";

const READINGS = [
	(post) => post.title,
	(post) => post.shopName,
	(post) => formatWon(post.hourlyWage),
	formatWorkDates,
	formatWorkDays,
	formatHours,
];

/** Each term that now reads differently, as "before → after". */
const describeChanges = (post, changes) =>
	READINGS.map((read) => [read(post), read({ ...post, ...changes })])
		.filter(([before, after]) => before !== after)
		.map((pair) => pair.join(" → "));

/** A job as the seeker agreed to it, with its `changes` since under `changesTitle`. */
export default function AppliedTerms({ post, changes, changesTitle }) {
	useTranslation();
	const changed = describeChanges(post, changes);
	return (
		<>
			<PostLines post={post} />
			{changed.length > 0 && (
				<Banner icon="swap-horizontal" message={[changesTitle, ...changed].join("\n")} />
			)}
		</>
	);
}
