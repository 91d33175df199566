import { reportQuery, shopsMonthQuery } from "@local-part-time-job/domain";
import { costReport } from "./actualCosts.js";
import { sendingCsv } from "./csv.js";
import { wageLedger, workHours } from "./ledgers.js";

export default async function actualCostRoutes(app, { ctx }) {
	const config = { role: "owner" };

	app.get(
		"/me/cost-report",
		{
			cost: "search",
			config,
			schema: {
				summary: "One month's labour cost at all of one's shops, planned and actual",
				description:
					"The totals, and the same for each of `shops`, deleted ones included: `plannedCost`, `monthlyBudget`, `actualCost` so far, the `issuedCost` within it that is on payslips, `minutes` worked, the `durunuri` saving, and how many shifts are `unsettled` and so not counted. `nearThresholds` lists workers close to a legal threshold.",
				querystring: reportQuery,
			},
		},
		({ user, query }) => costReport(ctx, user.id, query.month),
	);

	for (const [name, summary, write] of [
		[
			"wage-ledger",
			"The wage ledger as CSV: the month's payslips, without those that were replaced",
			wageLedger,
		],
		["work-hours", "Each person's shifts in a month as CSV", workHours],
	]) {
		app.get(
			`/me/${name}.csv`,
			{ cost: "heavy", config, schema: { summary, querystring: shopsMonthQuery } },
			sendingCsv(name, ({ user, query }, language) => write(ctx, user.id, query, language)),
		);
	}
}
