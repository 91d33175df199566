import { MAX_RESUMES } from "@local-part-time-job/domain";
import { api } from "./httpClient";

export const fetchResumes = async () => (await api.get("/resumes", { limit: MAX_RESUMES })).items;

export const fetchResume = (id) => api.get(`/resumes/${id}`);

export const createResume = (fields, key) => api.post("/resumes", fields, key);

export const changeResume = (id, changes) => api.put(`/resumes/${id}`, changes);

export const deleteResume = (id) => api.delete(`/resumes/${id}`);
