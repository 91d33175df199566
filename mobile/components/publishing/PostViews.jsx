import { usePostSummary } from "../../hooks/posts/usePosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { Chips } from "../ui";

/**
 * Each view of an owner's posts has a `filter` that lists it, and a `figure` that names its count
 * in the summary.
 */
export const POST_VIEWS = {
	open: { filter: { status: "open" }, figure: "openCount", hue: "green" },
	toReview: { filter: { toReview: true }, figure: "newApplicantCount", hue: "amber" },
	draft: { filter: { status: "draft" }, figure: "draftCount", hue: "sky" },
	closed: { filter: { status: "closed" }, figure: "closedCount", hue: "slate" },
};

/**
 * Shows a chip for each view that holds something. Tapping one filters the posts, and tapping it
 * again clears the filter.
 */
export default function PostViews({ shopId, view, onChoose }) {
	const { t } = useTranslation();
	const summary = usePostSummary(shopId).data;
	const options = Object.entries(POST_VIEWS).flatMap(([value, { figure, hue }]) => {
		const count = summary?.[figure] ?? 0;
		const label = `${t(`publishing.views.${value}`)} ${count}`;
		return count > 0 || value === view ? { value, label, hue } : [];
	});
	if (options.length < 2 && !view) return null;
	return (
		<Chips
			scroll
			single
			label={t("publishing.statusFilter")}
			options={options}
			value={view}
			onChange={onChoose}
		/>
	);
}
