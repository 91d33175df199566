import { makePost, makeProfile, makeResume, makeShop } from "./fixtures.js";

const NAMES = ["김민아", "이준호", "박서연", "최도윤", "정하은", "강지우"];

/**
 * An owner with an open `post`, among 5 café posts from 3 shops and 6 visible seekers. The owner
 * has hired the first of them and saved the second. `signUp(role, account)` makes each account.
 */
export async function hiringToolsScene(signUp, place) {
	const owner = await signUp("owner");
	const shop = await makeShop(owner, { name: "모퉁이 카페", ...place });
	const post = await makePost(owner, shop, { weekdays: [1, 2, 3, 4, 5] });

	const neighbour = await signUp("owner");
	for (const wages of [
		[20_000, 13_000],
		[12_000, 16_000],
	]) {
		const theirs = await makeShop(neighbour, place);
		for (const hourlyWage of wages) await makePost(neighbour, theirs, { hourlyWage });
	}

	const seekers = await Promise.all(NAMES.map((displayName) => signUp("seeker", { displayName })));
	for (const seeker of seekers) {
		await makeProfile(seeker, place);
		await seeker.get(`/posts/${post.id}`);
	}
	const resume = await makeResume(seekers[0]);
	const { id } = await seekers[0].post(`/posts/${post.id}/applications`, { resumeId: resume.id });
	await owner.put(`/applications/${id}`, { status: "hired" });
	await owner.put(`/saved-candidates/${seekers[1].id}`, {});
	return { owner, shop, post, seekers };
}
