import { createPersonalStore } from "./personalStore";

/**
 * Holds the server's timestamps of the newest message and the newest notice that this device has
 * heard of, so that the background poll does not announce them again.
 */
const useHeardStore = createPersonalStore("heard", () => ({
	"message:new": "",
	"notice:new": "",
}));

export const isNews = (event, createdAt) => createdAt > useHeardStore.getState()[event];

export function markHeard(event, createdAt) {
	if (isNews(event, createdAt)) useHeardStore.setState({ [event]: createdAt });
}
