import { api } from "./httpClient";

export const fetchNotices = (cursor) => api.get("/notices", { cursor });

export const fetchUnreadNotices = () => api.get("/notices/unread");

/** `selection` is `{ id }`, `{ kinds }`, or empty for all. */
export const markNoticesRead = (selection) => api.put("/notices/read", selection);

export const saveDeviceToken = (token) => api.put("/device-token", { token });
