import { caseQuery, caseDecisionSchema, idParams, pageQuery } from "@local-part-time-job/domain";
import { defineRefusals } from "../../platform/refusals.js";
import { isOperator } from "../holds/holds.js";
import { decideCase, readCase } from "./caseFile.js";
import { listCases, listLog, readStanding } from "./queue.js";

const refusals = defineRefusals({
	operators_only: {
		status: 403,
		ko: "운영자만 볼 수 있어요.",
		en: "Only an operator can do this.",
	},
});

export default async function consoleRoutes(app, { ctx }) {
	async function preValidation({ user }) {
		const { isGranted } = await ctx.db
			.selectNoFrom(isOperator(user.id).as("isGranted"))
			.executeTakeFirst();
		if (!isGranted) throw refusals.operators_only();
	}

	app.get(
		"/me/standing",
		{
			cost: "read",
			schema: {
				summary: "Counts one's own `holds` and, for an operator, the `openCases` (otherwise null)",
			},
		},
		({ user }) => readStanding(ctx, user.id),
	);

	app.get(
		"/console/cases",
		{
			cost: "search",
			preValidation,
			schema: {
				summary: "The operator's queue of reports, holds, appeals and checks",
				querystring: caseQuery,
			},
		},
		({ user, query }) => listCases(ctx, user.id, query),
	);

	app.get(
		"/console/cases/:id",
		{
			cost: "read",
			preValidation,
			schema: {
				summary: "A case, its account's history and the `actions` that it allows",
				params: idParams,
			},
		},
		({ user, params }) => readCase(ctx, user.id, params.id),
	);

	app.put(
		"/console/cases/:id",
		{
			cost: "write",
			preValidation,
			schema: {
				summary: "Takes one of a case's actions, and gives the case",
				description:
					"Closing a report against a deleted account erases it, and the answer is then `{ id, erased: true }`.",
				params: idParams,
				body: caseDecisionSchema,
			},
		},
		({ user, params, body }) => decideCase(ctx, user.id, params.id, body),
	);

	app.get(
		"/console/log",
		{
			cost: "read",
			preValidation,
			schema: {
				summary: "The log of what operators have viewed and done, newest first",
				querystring: pageQuery,
			},
		},
		({ query }) => listLog(ctx, query),
	);
}
