import { distanceBetween, MAX_SAVED_SEARCHES } from "@local-part-time-job/domain";
import { useState } from "react";
import { useOrigin } from "../../../hooks/map/useOrigin";
import { useSavedPosts, useSavedSearches } from "../../../hooks/posts/useSaved";
import { useTranslation } from "../../../src/locales/useTranslation";
import { usePostFilterStore } from "../../../src/stores/usePostFilterStore";
import { optionsOf } from "../../../utils/text/options";
import AlertButton from "../../posts/AlertButton";
import PostCard from "../../posts/PostCard";
import SavedSearchCard from "../../posts/SavedSearchCard";
import { QueryList } from "../../shared";
import { EmptyState, Pills, Screen, Text } from "../../ui";

function SavedPost({ item: post }) {
	const { point } = useOrigin();
	return <PostCard item={point ? { ...post, distanceM: distanceBetween(point, post) } : post} />;
}

function Posts() {
	const { t } = useTranslation();
	const empty = (
		<EmptyState
			icon="heart-outline"
			title={t("finding.saved.none")}
			hint={t("finding.saved.hint")}
		/>
	);
	return <QueryList query={useSavedPosts()} row={SavedPost} empty={empty} />;
}

function Searches() {
	const { t } = useTranslation();
	const filters = usePostFilterStore();
	const hint = t("finding.alerts.hint", { most: MAX_SAVED_SEARCHES });
	return (
		<QueryList
			query={useSavedSearches()}
			row={SavedSearchCard}
			footer={
				<Text variant="caption" tone="secondary" center>
					{hint}
				</Text>
			}
			empty={
				<EmptyState icon="notifications-outline" title={t("finding.alerts.none")} hint={hint}>
					<AlertButton kind="primary" filters={filters} />
				</EmptyState>
			}
		/>
	);
}

const LISTS = { posts: Posts, searches: Searches };

export default function SavedPosts() {
	const { t } = useTranslation();
	const [list, setList] = useState("posts");
	const List = LISTS[list];
	const title = t("finding.saved.title");
	const options = optionsOf("finding.saved", Object.keys(LISTS));
	return (
		<Screen
			title={title}
			top={<Pills label={title} options={options} value={list} onChange={setList} />}
		>
			<List />
		</Screen>
	);
}
