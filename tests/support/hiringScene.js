import { koreanDate, pointFrom } from "@local-part-time-job/domain";
import { freshPlace, makePost, makeProfile, makeResume, makeShop } from "./fixtures.js";

/**
 * Builds an owner with an open post far from every other test's, and helpers that bring seekers to
 * it.
 */
export async function hiringScene(server, fields) {
	const place = freshPlace();
	const owner = await server.signUp("owner");
	const shop = await makeShop(owner, place);
	const today = koreanDate(server.clock?.now() ?? Date.now());
	const anotherPost = (changes) => makePost(owner, shop, { today, adultsOnly: false, ...changes });
	const post = await anotherPost(fields);
	return {
		place,
		owner,
		shop,
		post,
		anotherPost,

		/** Makes a seeker. Given a `profile`, the seeker lives `metres` north of the shop. */
		async seeker(displayName, profile, metres = 1000) {
			const seeker = await server.signUp("seeker", { displayName });
			if (profile) await makeProfile(seeker, { ...pointFrom(place, metres), ...profile });
			return seeker;
		},

		async apply(seeker, { to = post, ...resume } = {}) {
			const { id: resumeId } = await makeResume(seeker, resume);
			return seeker.post(`/posts/${to.id}/applications`, { resumeId });
		},

		offer: (seeker, to = post) =>
			owner.post(`/posts/${to.id}/offers`, { seekerId: seeker.id, message: "같이 일해요" }),
	};
}
