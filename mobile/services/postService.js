import { api } from "./httpClient";

export const fetchPost = (id) => api.get(`/posts/${id}`);

export const fetchMyPosts = (query) => api.get("/me/posts", query);

export const fetchPostSummary = (query) => api.get("/me/posts/summary", query);

export const fetchShopPosts = (shopId, query) => api.get(`/shops/${shopId}/posts`, query);

export const createPost = (fields, key) => api.post("/posts", fields, key);

export const fetchPostToEdit = (id) => api.getToEdit(`/posts/${id}`);

export const changePost = (id, changes, version) => api.put(`/posts/${id}`, changes, version);

export const deletePost = (id) => api.delete(`/posts/${id}`);

export const fetchNearbyPosts = (query) => api.get("/posts", query);

export const fetchPostCounts = (query) => api.get("/posts/counts", query);

export const fetchPostPins = (query) => api.get("/posts/pins", query);
