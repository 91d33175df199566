import { MAX_RESUMES } from "@local-part-time-job/domain";
import { api } from "./httpClient";

export const fetchResumes = async () => (await api.get("/resumes", { limit: MAX_RESUMES })).items;

export const createResume = (fields, key) => api.post("/resumes", fields, key);

export const fetchResumeToEdit = (id) => api.getToEdit(`/resumes/${id}`);

export const changeResume = (id, changes, version) => api.put(`/resumes/${id}`, changes, version);

export const deleteResume = (id) => api.delete(`/resumes/${id}`);
