import { MINOR_LIMITS } from "@local-part-time-job/domain";
import { refusals } from "./refusals.js";

/**
 * Refuses planned work that someone under 18 may not do. `day`, `week` and `night` are minutes. No
 * age is stored, so this relies on what the owner said in the hire's latest contract.
 */
export async function assertFitForMinor(ctx, hire, { day, week, night }) {
	const contract = await ctx.db
		.selectFrom("contracts")
		.select("answers")
		.where("hireId", "=", hire.id)
		.orderBy("version", "desc")
		.limit(1)
		.executeTakeFirst();
	if (!contract?.answers.isUnder18) return;
	if (day > MINOR_LIMITS.agreedDay || week > MINOR_LIMITS.agreedWeek) throw refusals.minor_hours();
	if (night > 0 && !contract.answers.hasPermit) throw refusals.minor_at_night();
}
