import { api } from "./httpClient";

export const openThread = (context) => api.post("/threads", context);

export const fetchThreads = (cursor) => api.get("/threads", { cursor });

export const threadQuery = (id) => ({
	queryKey: ["threads", "one", id],
	queryFn: () => api.get(`/threads/${id}`),
});

export const fetchUnreadMessages = () => api.get("/threads/unread");

export const fetchMessages = (id, query) => api.get(`/threads/${id}/messages`, query);

export const endThread = (id) => api.post(`/threads/${id}/end`);
