import { withDeviceKey } from "../src/stores/useDeviceKeyStore";
import { api } from "./httpClient";

export const fetchStanding = () => api.get("/me/standing");

export const fetchHolds = (about, cursor) => api.get("/me/holds", { about, cursor });

export const appealHold = (id, appeal) => api.put(`/me/holds/${id}/appeal`, appeal);

export const fetchSuspension = (login) => api.post("/suspension", withDeviceKey(login));

export const appealSuspension = (appeal) => api.put("/suspension/appeal", withDeviceKey(appeal));

const checkPath = ({ type, id }) => `/${type === "shop" ? "shops" : "premises"}/${id}/check`;

export const fetchCheck = (target) => api.get(checkPath(target));

export const sendProof = (target, proof) => api.put(checkPath(target), proof);

export const fetchCases = (status, cursor) => api.get("/console/cases", { status, cursor });

export const fetchCase = (id) => api.get(`/console/cases/${id}`);

export const decideCase = (id, decision) => api.put(`/console/cases/${id}`, decision);

export const fetchOperatorLog = (cursor) => api.get("/console/log", { cursor });
