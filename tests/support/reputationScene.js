import { formatKorean, HOUR_MS, koreanDate } from "@local-part-time-job/domain";
import { hiredScene } from "./shiftScene.js";

/**
 * Builds a shop at which three workers have each finished a shift. It works at any hour of the real
 * clock.
 */
export async function workedScene(server) {
	const start = (server.clock?.now() ?? new Date()).getTime() + HOUR_MS / 2;
	const [startTime, endTime] = [start, start + 4 * HOUR_MS].map((at) => formatKorean(at, "HH:mm"));
	const terms = { startDate: koreanDate(start), startTime, endTime, headcount: 3 };
	const scene = await hiredScene(server, terms);

	async function finishShift({ worker, hire }) {
		const [shift] = (await worker.get("/me/shifts", { hireId: hire.id })).items;
		await worker.post(`/shifts/${shift.id}/clock-in`, scene.place);
		await worker.post(`/shifts/${shift.id}/clock-out`, {});
		const tag = (...tags) => worker.put(`/hires/${hire.id}/feedback`, { tags });
		return { worker, hire, shift, tag };
	}
	const staff = [await finishShift(scene)];
	for (const name of ["준호", "서연"]) staff.push(await finishShift(await scene.hireSomeone(name)));
	return { ...scene, terms, staff, finishShift };
}
