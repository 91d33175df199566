import { MAX_SHOPS } from "@local-part-time-job/domain";
import { api } from "./httpClient";

/** One page holds as many shops as an account may have. */
export const fetchMyShops = async () => (await api.get("/shops", { limit: MAX_SHOPS })).items;

export const fetchShop = (id) => api.get(`/shops/${id}`);

export const createShop = (fields, key) => api.post("/shops", fields, key);

export const fetchShopToEdit = (id) => api.getToEdit(`/shops/${id}`);

export const changeShop = (id, changes, version) => api.put(`/shops/${id}`, changes, version);

export const deleteShop = (id) => api.delete(`/shops/${id}`);

export const fetchEateries = (query) => api.get("/eateries", query);

export const fetchEateryPins = (area) => api.get("/eateries/pins", area);
