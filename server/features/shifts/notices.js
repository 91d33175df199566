import { sql } from "kysely";
import { termsOfShift } from "./reading.js";

const shift = sql`
	select terms ->> 'title' as title, terms ->> 'shopName' as place
	from shifts join hires on hires.id = hire_id, lateral (select ${termsOfShift} as terms) agreed
	where shifts.id = notices.subject_id`;

const isAnswered = (ctx) => sql`not exists (select from shifts
	where shifts.id = notices.subject_id and status = 'scheduled' and ends_at > ${ctx.clock.now()})`;

export default {
	subjects: { shift },
	settled: {
		shift_to_confirm: isAnswered,
		shift_unconfirmed: isAnswered,
		shift_proposed: () =>
			sql`not exists (select from shifts where shifts.id = notices.subject_id and proposal is not null)`,
	},
};
