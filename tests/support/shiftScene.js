import { koreanDate } from "@local-part-time-job/domain";
import { hiringScene } from "./hiringScene.js";

/**
 * Builds an owner and a hired worker. The post is 18:00 to 02:00 every day, unless `fields` differ.
 */
export async function hiredScene(server, fields) {
	const scene = await hiringScene(server, fields);
	const { owner, post, place } = scene;

	async function hireSomeone(name = "민아", to = post) {
		const worker = await scene.seeker(name);
		const { id } = await scene.apply(worker, { to });
		const { hireId } = await owner.put(`/applications/${id}`, { status: "hired" });
		return { worker, hire: await owner.get(`/hires/${hireId}`) };
	}
	const { worker, hire } = await hireSomeone();
	const shifts = (query) => worker.getAll("/me/shifts", { limit: 100, ...query });

	return {
		...scene,
		worker,
		hire,
		hireSomeone,
		shifts,

		async shiftOn(date = koreanDate(server.clock.now())) {
			return (await shifts({ from: date, to: date, view: "standing" }))[0];
		},

		/** Clocks in and out, on time by default, and leaves the server's clock at the clock-out. */
		async work(shift, { from = shift.startsAt, until = shift.endsAt, deliveries } = {}) {
			server.clock.set(from);
			await worker.post(`/shifts/${shift.id}/clock-in`, place);
			server.clock.set(until);
			return worker.post(`/shifts/${shift.id}/clock-out`, { deliveries });
		},
	};
}
