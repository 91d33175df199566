import { shareFile } from "../utils/device/shareFile";
import { SITE_URL } from "../utils/device/shareLink";
import { api } from "./httpClient";

async function everyPage(path, query) {
	const all = [];
	let cursor;
	do {
		const page = await api.get(path, { ...query, limit: 100, cursor });
		all.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return all;
}

export const fetchShiftsToCome = (dates) =>
	everyPage("/me/shifts", { as: "worker", view: "upcoming", ...dates });

export const fetchShifts = (query) => api.get("/me/shifts", query);

export const fetchShift = (id) => api.get(`/shifts/${id}`);

export const fetchToday = () => api.get("/me/today");

export const fetchRoster = (query) => api.get("/me/roster", query);

export const fetchStaff = (shopId) =>
	everyPage("/me/hires", { as: "owner", status: "active", shopId });

export const changeShift = (id, change) => api.put(`/shifts/${id}`, change);

export const addShift = (hireId, hours) => api.post(`/hires/${hireId}/shifts`, hours);

export const clockIn = (id, proof) => api.post(`/shifts/${id}/clock-in`, proof);

export const clockOut = (id, counts = {}) => api.post(`/shifts/${id}/clock-out`, counts);

export const fetchClockCode = (shopId) => api.get(`/shops/${shopId}/clock-code`);

export const linkToClock = (shopId, code) => `${SITE_URL}/clock/${shopId}/${code}`;

export const proposeHours = (id, hours) => api.put(`/shifts/${id}/proposal`, hours);

export const answerProposal = (id, answer) => api.post(`/shifts/${id}/proposal/answer`, answer);

export const settleAsPlanned = (id) => api.post(`/shifts/${id}/as-planned`);

export const fetchCover = (id) => api.get(`/shifts/${id}/cover`);

export const openCover = (id, choices) => api.post(`/shifts/${id}/cover`, choices);

export const askBack = (seekerId, hours) => api.post(`/past-hires/${seekerId}/offers`, hours);

export const fetchAskBackChoice = (hireId) => api.get(`/hires/${hireId}/ask-back`);

export const chooseAskBack = (hireId, allowed) => api.put(`/hires/${hireId}/ask-back`, { allowed });

export const exportCalendar = async () =>
	shareFile("shifts.ics", await api.get("/me/shifts/calendar"), "text/calendar");
