import { formatKorean, HOUR_MS, koreanDate } from "@local-part-time-job/domain";
import { hiredScene } from "./shiftScene.js";

/**
 * Builds a shop at which three workers have each finished a shift. It works at any hour of the real
 * clock.
 */
export async function workedScene(server) {
	const now = () => (server.clock?.now() ?? new Date()).getTime();
	const start = now() + HOUR_MS / 2;
	const [startTime, endTime] = [start, start + 4 * HOUR_MS].map((at) => formatKorean(at, "HH:mm"));
	const terms = { startDate: koreanDate(start), startTime, endTime, headcount: 3 };
	const scene = await hiredScene(server, terms);

	async function finishShift({ worker, hire }) {
		const [shift] = (await worker.get("/me/shifts", { hireId: hire.id })).items;
		await worker.post(`/shifts/${shift.id}/clock-in`, scene.place);
		await worker.post(`/shifts/${shift.id}/clock-out`, {});
		// A real clock cannot be moved on, so the two sides agree that the last two hours were worked.
		const [startTime, endTime] = [now() - 2 * HOUR_MS, now()].map((at) =>
			formatKorean(at, "HH:mm"),
		);
		for (const side of [worker, scene.owner])
			await side.put(`/shifts/${shift.id}/proposal`, { startTime, endTime });
		const tag = (...tags) => worker.put(`/hires/${hire.id}/feedback`, { tags });
		return { worker, hire, shift, tag };
	}
	const staff = [await finishShift(scene)];
	for (const name of ["준호", "서연"]) staff.push(await finishShift(await scene.hireSomeone(name)));
	return { ...scene, terms, staff, finishShift };
}
