import { sql } from "kysely";

export default {
	subjects: {
		payslip: sql`select null as title, heading ->> 'shopName' as place from payslips where payslips.id = notices.subject_id`,
	},
};
