import { api } from "./httpClient";

/**
 * Whether a refusal concerns only this seeker. Any other failure, such as a closed post or a fault
 * on the server, would affect every offer.
 */
const isAboutThePerson = ({ code }) =>
	["already_offered", "already_applied", "blocked", "not_found"].includes(code);

/**
 * Offers a post to each seeker, and returns how many offers were sent. A seeker who cannot be
 * offered it is skipped. If all of them are skipped, the first refusal is thrown.
 */
export async function sendOffers(postId, seekerIds, message) {
	const refusals = [];
	for (const seekerId of seekerIds) {
		await api.post(`/posts/${postId}/offers`, { seekerId, message }).catch((error) => {
			if (!isAboutThePerson(error)) throw error;
			refusals.push(error);
		});
	}
	if (refusals.length === seekerIds.length) throw refusals[0];
	return seekerIds.length - refusals.length;
}

export const fetchMyOffers = (query) => api.get("/me/offers", query);

export const fetchOfferedMarks = async (seekerIds) =>
	(await api.get("/offers/marks", { seekerId: seekerIds })).marks;

export const fetchOffer = (id) => api.get(`/offers/${id}`);

export const changeOffer = (id, change) => api.put(`/offers/${id}`, change);
