import { koreanDate, rateOn } from "@local-part-time-job/domain";
import { sql } from "kysely";

export default async function serviceRoutes(app, { ctx }) {
	const config = { public: true };

	app.get(
		"/health",
		{ cost: "read", config, schema: { summary: "200 once the database answers" } },
		async () => {
			await sql`select 1`.execute(ctx.db);
			return { ok: true };
		},
	);

	app.get(
		"/config",
		{
			cost: "read",
			config,
			schema: { summary: "Today's minimum wage, the dated rate table, and who runs this service" },
		},
		async () => {
			const { rates, operator } = ctx.settings;
			const minimumHourlyWage = rateOn(
				"minimumHourlyWage",
				koreanDate(ctx.clock.now()),
				rates,
			).value;
			return { minimumHourlyWage, rates, operator };
		},
	);
}
