import { sql } from "kysely";

export default {
	subjects: {
		contract: sql`select null as title, shop_name as place from contracts where contracts.id = notices.subject_id`,
	},
	settled: {
		contract_offered: () =>
			sql`not exists (select from contracts where contracts.id = notices.subject_id and status = 'offered')`,
	},
};
