import { randomUUID } from "expo-crypto";
import { useVisitorStore } from "../src/stores/useVisitorStore";
import { SITE_URL } from "../utils/device/shareLink";
import { api } from "./httpClient";

/** `via=link` lets the owner's report count the views that sharing brought. */
export const linkToPost = (id) => `${SITE_URL}/jobs/${id}?via=link`;

export const linkToShop = (id) => `${SITE_URL}/shops/${id}?via=link`;

/**
 * Counts a view that came from a shared link. A failure is ignored, since the reader loses nothing.
 */
export function countLinkView(postId) {
	const visitorId = useVisitorStore.getState().visitorId ?? randomUUID();
	useVisitorStore.setState({ visitorId });
	api.put(`/posts/${postId}/link-view`, { visitorId }).catch(() => {});
}
