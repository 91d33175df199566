import { hiringScene } from "./hiringScene.js";

/** Sends a request and sums up its answer, such as "200" or "409 post_closed". */
export async function outcome(user, ...request) {
	const { status, body } = await user.send(...request);
	return [status, body.error?.code].join(" ").trim();
}

export const noticeKinds = async (user) =>
	(await user.getAll("/notices")).map(({ kind }) => kind).sort();

/**
 * Builds a hiring scene at noon on `date`, with helpers that decide on people and move the clock.
 */
export async function hireScene(server, date, fields) {
	const setDay = (day, time = "12:00") => server.clock.set(`${day}T${time}+09:00`);
	setDay(date);
	const scene = await hiringScene(server, fields);
	const { owner, post } = scene;
	const cardPath = (seeker, to = post) => `/posts/${to.id}/applicants/${seeker.id}`;
	const decide = (seeker, status, details) => owner.put(cardPath(seeker), { status, ...details });
	return {
		...scene,
		setDay,
		cardPath,
		decide,

		/** Offers the post to a seeker, who accepts it. It returns the offer's path. */
		async accept(seeker, to = post) {
			const path = `/offers/${(await scene.offer(seeker, to)).id}`;
			await seeker.put(path, { status: "accepted" });
			return path;
		},

		/** Makes a new seeker who applies and is hired, and returns `{ worker, hire, path }`. */
		async hireSomeone(details) {
			const worker = await scene.seeker("민아");
			await scene.apply(worker);
			const { hire } = await decide(worker, "hired", details);
			return { worker, hire, path: `/hires/${hire.id}` };
		},
	};
}
