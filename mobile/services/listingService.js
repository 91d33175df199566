import { api } from "./httpClient";

const toggle = (path, isOn) => (isOn ? api.put(path) : api.delete(path));

export const fetchListings = (query) => api.get("/premises", query);
export const fetchListingPins = (query) => api.get("/premises/pins", query);
export const fetchListing = (id) => api.get(`/premises/${id}`);
export const fetchSurroundings = (id) => api.get(`/premises/${id}/surroundings`);
export const fetchEnquirers = (id, cursor) => api.get(`/premises/${id}/enquirers`, { cursor });
export const fetchMyListings = (cursor) => api.get("/me/premises", { cursor });
export const fetchSavedListings = (cursor) => api.get("/me/saved-premises", { cursor });
export const createListing = (fields, key) => api.post("/premises", fields, key);
export const fetchListingToEdit = (id) => api.getToEdit(`/premises/${id}`);
export const changeListing = (id, changes, version) => api.put(`/premises/${id}`, changes, version);
export const deleteListing = (id) => api.delete(`/premises/${id}`);
export const revealListing = (id, threadId) => api.put(`/premises/${id}/reveals/${threadId}`);
export const setListingSaved = (id, isSaved) => toggle(`/premises/${id}/saved`, isSaved);
export const setListingCheck = (id, item, isDone) =>
	toggle(`/premises/${id}/checks/${item}`, isDone);
