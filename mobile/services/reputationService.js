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

/**
 * Resolves to a seeker's track record, or to null if it is not shared. Calls made within a moment
 * of each other, such as by a list's cards, share one request.
 */
export async function fetchTrackRecord(seekerId) {
	if (!gathering || gathering.seekerIds.length === TRACK_RECORDS_AT_ONCE) gathering = gather();
	gathering.seekerIds.push(seekerId);
	const { records } = await gathering.answer;
	return records.find((record) => record.seekerId === seekerId) ?? null;
}
