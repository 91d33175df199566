import { api } from "./httpClient";

export const fetchHire = (id) => api.get(`/hires/${id}`);

export const changeHire = (id, change) => api.put(`/hires/${id}`, change);

export const changeHireTerms = (id, change) => api.post(`/hires/${id}/terms`, change);
