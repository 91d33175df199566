import { createPersonalStore } from "./personalStore";

/** The server's time of the newest message and notice that this device knows of, by socket event. */
export const useHeardStore = createPersonalStore("heard", () => ({
	"message:new": "",
	"notice:new": "",
}));

export const isNews = (event, createdAt) => createdAt > useHeardStore.getState()[event];

export function markHeard(event, createdAt) {
	if (isNews(event, createdAt)) useHeardStore.setState({ [event]: createdAt });
}
