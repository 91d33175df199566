// A signed contract stays for the other side. It goes with its hire, or by payslips/keeping.js.
import { sql } from "kysely";

const prepare = (ctx, userId) =>
	ctx.db
		.deleteFrom("contracts")
		.where(sql`(owner_id = ${userId} or seeker_id = ${userId}) and status <> 'signed'`)
		.execute();

export default { prepare, spared: { contracts: ["ownerId", "seekerId"] } };
