import { api } from "./httpClient";

export const applyToPost = (postId, answers) => api.post(`/posts/${postId}/applications`, answers);

export const fetchMyApplications = (query) => api.get("/me/applications", query);

export const fetchAppliedMarks = async () => (await api.get("/me/applications/marks")).marks;

export const fetchApplication = (id) => api.get(`/applications/${id}`);

export const fetchApplicants = (postId, query) => api.get(`/posts/${postId}/applications`, query);

export const fetchApplicantCounts = (postId) => api.get(`/posts/${postId}/applications/counts`);

export const setApplicationStatus = (id, status) => api.put(`/applications/${id}`, { status });
