import { hiredScene } from "./shiftScene.js";

export const SHOP_ANSWERS = { ownerName: "박사장", payday: 10 };
export const SIGNATURE = { name: "김민아", receivesInApp: true };

/** Extends `hiredScene` with helpers that sign its contract, work its shifts and pay for them. */
export async function paperScene(server, fields) {
	const scene = await hiredScene(server, fields);
	const { owner, worker, hire } = scene;
	const offer = (answers) =>
		owner.post(`/hires/${hire.id}/contracts`, { ...SHOP_ANSWERS, ...answers });
	return {
		...scene,
		offerContract: offer,
		payslipsPath: `/hires/${hire.id}/payslips`,

		async signContract(answers, signature) {
			const { id } = await offer(answers);
			return worker.put(`/contracts/${id}/signature`, { ...SIGNATURE, ...signature });
		},

		/** Clocks in and out of every shift between these dates on time, and returns the shifts. */
		async workAll(from, to) {
			const shifts = await scene.shifts({ from, to });
			for (const shift of shifts) await scene.work(shift);
			return shifts;
		},

		issue: (from, to, more) =>
			owner.post(`/hires/${hire.id}/payslips`, { from, to, payDate: to, ...more }),
	};
}
