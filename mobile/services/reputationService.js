import { TRACK_RECORDS_AT_ONCE } from "@local-part-time-job/domain";
import { api } from "./httpClient";

const GATHER_MS = 40;

export const fetchFeedback = (hireId) => api.get(`/hires/${hireId}/feedback`);

export const giveFeedback = (hireId, tags) => api.put(`/hires/${hireId}/feedback`, { tags });

export const fetchReputation = (shopId) => api.get(`/shops/${shopId}/reputation`);

export const fetchOwnTrackRecord = () => api.get("/me/track-record");

let gathering;

function gather() {
	const batch = { seekerIds: [] };
	batch.answer = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
		if (gathering === batch) gathering = undefined;
		return api.get("/track-records", { seekerIds: batch.seekerIds });
	});
	return batch;
}

/** Null if the seeker shares none. Cards that are drawn together share one request. */
export async function fetchTrackRecord(seekerId) {
	if (!gathering || gathering.seekerIds.length === TRACK_RECORDS_AT_ONCE) gathering = gather();
	gathering.seekerIds.push(seekerId);
	const { records } = await gathering.answer;
	return records.find((record) => record.seekerId === seekerId) ?? null;
}
