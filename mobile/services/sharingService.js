import { randomUUID } from "expo-crypto";
import { useVisitorStore } from "../src/stores/useVisitorStore";
import { SITE_URL } from "../utils/device/shareLink";
import { api } from "./httpClient";

/** `via=link` lets the owner's report count the views that sharing brought. */
export const linkToPost = (id) => `${SITE_URL}/jobs/${id}?via=link`;

export const linkToShop = (id) => `${SITE_URL}/shops/${id}?via=link`;

/** A view that cannot be counted, for want of a signal, is no concern of the reader's. */
export function countLinkView(postId) {
	const visitorId = useVisitorStore.getState().visitorId ?? randomUUID();
	useVisitorStore.setState({ visitorId });
	api.put(`/posts/${postId}/link-view`, { visitorId }).catch(() => {});
}
