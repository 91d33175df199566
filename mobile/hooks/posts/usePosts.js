import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
	changePost,
	deletePost,
	fetchMyPosts,
	fetchPost,
	fetchPostSummary,
	fetchShopPosts,
} from "../../services/postService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useBudgetQuestion } from "../hiring/useBudgetQuestion";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

export const usePost = (id, options) =>
	useQuery({ queryKey: ["posts", id], queryFn: () => fetchPost(id), ...options });

/** The post's row on Home's list, if it is there, to show until the whole post has loaded. */
export const usePostRow = (id) =>
	useQueryClient()
		.getQueriesData({ queryKey: ["posts", "nearby"], type: "active" })
		.flatMap(([, data]) => data?.pages ?? [])
		.flatMap(({ items }) => items)
		.find((row) => row.id === id);

/** `filters` is `{ status?, shopId?, toReview?, limit? }`. */
export const useMyPosts = (filters = {}) =>
	usePagedQuery(["posts", "mine", filters], (cursor) => fetchMyPosts({ ...filters, cursor }));

export const usePostSummary = (shopId) =>
	useQuery({ queryKey: ["posts", "summary", shopId], queryFn: () => fetchPostSummary({ shopId }) });

export const useShopPosts = (shopId) =>
	usePagedQuery(["posts", "ofShop", shopId], (cursor) => fetchShopPosts(shopId, { cursor }));

/**
 * `run(id)` closes a post after asking. `options` go to `useAction`, and can replace the question.
 */
export function useClosePost(options) {
	const { t } = useTranslation();
	return useAction((id) => changePost(id, { status: "closed" }), {
		changes: ["posts"],
		ask: {
			title: t("publishing.close.title"),
			message: t("publishing.close.message"),
			confirmLabel: t("publishing.close.action"),
		},
		success: t("publishing.close.done"),
		...options,
	});
}

export const canReopen = (post) =>
	post.status === "closed" && new Date(post.closesAt).getTime() > Date.now();

/** `run(post)` reopens a post, asking first if that would exceed the budget. */
export function useReopenPost(options) {
	const { t } = useTranslation();
	const budget = useBudgetQuestion();
	const reopen = useAction((id) => changePost(id, { status: "open" }), {
		changes: ["posts"],
		success: t("publishing.reopen.done"),
		...options,
	});
	return {
		run: async (post) => (await budget.allows("reopen", post)) && reopen.run(post.id),
		pending: budget.pending || reopen.pending,
	};
}

export function useDeletePost(options) {
	const { t } = useTranslation();
	return useAction(deletePost, {
		changes: ["posts"],
		ask: {
			title: t("publishing.delete.title"),
			message: t("publishing.delete.message"),
			confirmLabel: t("common.delete"),
			destructive: true,
		},
		success: t("publishing.delete.done"),
		...options,
	});
}
