import { api } from "./httpClient";

export const sendReport = (report) => api.post("/reports", report);

export const fetchBlocks = (cursor) => api.get("/blocks", { cursor });

export const blockUser = (userId) => api.put(`/blocks/${userId}`);

export const unblockUser = (userId) => api.delete(`/blocks/${userId}`);
