import {
	idParams,
	papersQuery,
	payslipBatch,
	payslipDraftQuery,
	payslipMarks,
	payslipSchema,
	reportQuery,
	shopsMonthQuery,
} from "@local-part-time-job/domain";
import { creatingFrom } from "../../platform/idempotency.js";
import { readDraft, readPayroll } from "./drafting.js";
import { readDue } from "./due.js";
import { readEarnings } from "./earnings.js";
import { issuePayslips, markPayslip, preparePayslips } from "./issuing.js";
import { workRecordsOf } from "./keeping.js";
import { listPayslips, readPayslip } from "./reading.js";

export default async function payslipRoutes(app, { ctx }) {
	app.get(
		"/hires/:id/payslip-draft",
		{
			cost: "search",
			schema: {
				summary:
					"Drafts a payslip for the owner: the `work` of a period, and any open `questions` about its hours",
				description:
					"With no dates it is the oldest work of this month or the last that is on no payslip, and `work` is null if there is none.",
				params: idParams,
				querystring: payslipDraftQuery,
			},
		},
		({ user, params, query }) => readDraft(ctx, user.id, params.id, query),
	);

	app.post(
		"/hires/:id/payslips",
		{
			cost: "write",
			schema: {
				summary: "The owner issues a payslip, or with `replaces` corrects one",
				description:
					"The answer is 409 if a day is already on a payslip that has not been replaced, a shift is unclocked or not over, or hours are in dispute and `despiteDisputes` is not set. The household, `reportedPay` and `hasDurunuri` default to those of the worker's latest payslip.",
				params: idParams,
				body: payslipSchema,
			},
		},
		creatingFrom(
			ctx,
			({ user, params, body }) => preparePayslips(ctx, user.id, [{ ...body, hireId: params.id }]),
			async (ctx, prepared) => (await issuePayslips(ctx, prepared))[0],
		),
	);

	app.get(
		"/me/payroll",
		{
			cost: "search",
			schema: {
				summary:
					"The work at one's shops in a month that has no payslip yet, with a row for each run of days",
				querystring: shopsMonthQuery,
			},
		},
		({ user, query }) => readPayroll(ctx, user.id, query),
	);

	app.post(
		"/payslips",
		{
			cost: "heavy",
			schema: { summary: "Issues several payslips, all or none", body: payslipBatch },
		},
		creatingFrom(
			ctx,
			({ user, body }) => preparePayslips(ctx, user.id, body.items),
			async (ctx, prepared) => {
				const issued = await issuePayslips(ctx, prepared);
				return { items: issued.map(({ id, hireId, gross, net }) => ({ id, hireId, gross, net })) };
			},
		),
	);

	app.get(
		"/me/payslips",
		{
			cost: "read",
			schema: {
				summary: "One's payslips, newest first, with those that were replaced",
				querystring: papersQuery,
			},
		},
		({ user, query }) => listPayslips(ctx, user.id, query),
	);

	app.get(
		"/payslips/:id",
		{
			cost: "search",
			schema: {
				summary: "A payslip, for its owner or its worker",
				description:
					"`lines` and `allowances` add up to `gross`; `deductions` come off it to give `net`. `replacedBy` names its correction, and `needsCorrection` says that the hours on record now give other pay.",
				params: idParams,
			},
		},
		({ user, params }) => readPayslip(ctx, user.id, params.id),
	);

	app.put(
		"/payslips/:id",
		{
			cost: "write",
			schema: {
				summary: "The owner marks a payslip `paid`, and the worker `received`",
				params: idParams,
				body: payslipMarks,
			},
		},
		({ user, params, body }) => markPayslip(ctx, user.id, params.id, body),
	);

	app.get(
		"/me/earnings",
		{
			cost: "search",
			schema: {
				summary: "A worker's pay so far in one month, across shops and by day",
				querystring: reportQuery,
			},
		},
		({ user, query }) => readEarnings(ctx, user.id, query.month),
	);

	app.get(
		"/me/papers-due",
		{
			cost: "search",
			schema: {
				summary:
					"One's hires `withoutContract` and `withoutPayslip`, the payslips `toCorrect`, and the contracts `toSign`",
			},
		},
		({ user }) => readDue(ctx, user.id),
	);

	app.get(
		"/me/work-records",
		{
			cost: "heavy",
			schema: { summary: "All of one's `contracts` and `payslips`, for saving a copy" },
		},
		({ user }) => workRecordsOf(ctx, user.id),
	);
}
