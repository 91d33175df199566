import { offerContract, signContract } from "../../features/contracts/offering.js";
import { issuePayslips, preparePayslips } from "../../features/payslips/issuing.js";

const ANSWERS = {
	ownerName: "박사장",
	payday: 10,
	workRules: "샘플 계약서예요. 실제 효력은 없어요.",
};

/**
 * Gives each worker who has worked a signed contract and a payslip for the first day. The other
 * days are left for the user to issue.
 */
export async function addPapers(ctx, ownerId) {
	const firstShifts = await ctx.db
		.selectFrom("shifts")
		.distinctOn("hireId")
		.select(["hireId", "seekerId", "date"])
		.where((eb) => eb.and({ ownerId, status: "done" }))
		.orderBy("hireId")
		.orderBy("date")
		.execute();
	for (const { hireId, seekerId, date } of firstShifts) {
		const { id, workerName } = await offerContract(ctx, ownerId, hireId, ANSWERS);
		await signContract(ctx, seekerId, id, { name: workerName, address: "", phone: null });
		const allowances = [{ name: "샘플 식대", amount: 8000, taxFree: true }];
		const item = { hireId, from: date, to: date, payDate: date, allowances };
		await issuePayslips(ctx, await preparePayslips(ctx, ownerId, [item]));
	}
}
