// A signed contract is kept for the other side. It is deleted with its hire, or when
// payslips/keeping.js finds that it has been kept long enough.
import { sql } from "kysely";

const prepare = (ctx, userId) =>
	ctx.db
		.deleteFrom("contracts")
		.where(sql`(owner_id = ${userId} or seeker_id = ${userId}) and status <> 'signed'`)
		.execute();

export default { prepare, spared: { contracts: ["ownerId", "seekerId"] } };
