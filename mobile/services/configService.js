import { api } from "./httpClient";

export const fetchConfig = () => api.get("/config");
