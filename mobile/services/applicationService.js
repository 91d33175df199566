import { api } from "./httpClient";

export const applyToPost = (postId, answers) => api.post(`/posts/${postId}/applications`, answers);

export const fetchMyStandings = (query) => api.get("/me/standings", query);

export const withdrawFrom = (postId) => api.put(`/me/standings/${postId}`, { status: "withdrawn" });

export const fetchAppliedMarks = async () => (await api.get("/me/applications/marks")).marks;

export const fetchApplication = (id) => api.get(`/applications/${id}`);

export const fetchApplicants = (query) => api.get("/applicants", query);

export const fetchApplicantCounts = (query) => api.get("/applicants/counts", query);

export const decideOn = ({ postId, seekerId }, decision) =>
	api.put(`/posts/${postId}/applicants/${seekerId}`, decision);
