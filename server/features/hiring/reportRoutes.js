import {
	budgetRecord,
	commitmentsQuery,
	hireParams,
	idParams,
	lastDaySchema,
	reportQuery,
} from "@local-part-time-job/domain";
import { setLastDay } from "../hires/changes.js";
import { changeBudget, readCommitments } from "./budget.js";
import { sendingCsv } from "./csv.js";
import { hiringReport } from "./report.js";
import { reportAsCsv } from "./reportCsv.js";

const POSTS_SHOWN = 20;

export default async function reportRoutes(app, { ctx }) {
	const config = { role: "owner" };
	const reportFor = ({ user, params, query }) => hiringReport(ctx, user.id, params.id, query.month);

	app.get(
		"/shops/:id/hiring-report",
		{
			cost: "search",
			config,
			schema: {
				summary: "A shop's hiring in one month",
				description: `Counts of posts \`published\`, \`views\` by members, \`linkViews\` by devices that followed a shared link, \`applications\`, \`offers\` and \`hires\`; median \`minutesToFirstApplicant\` and \`minutesToHire\`; \`plannedCost\` beside \`monthlyBudget\`; \`notSpent\`, which is null without an \`advertPrice\`; the \`staff\` on long and short jobs who make up that cost; and the ${POSTS_SHOWN} costliest of \`postCount\` \`posts\`.`,
				params: idParams,
				querystring: reportQuery,
			},
		},
		async (request) => {
			const report = await reportFor(request);
			return { ...report, posts: report.posts.slice(0, POSTS_SHOWN) };
		},
	);

	app.get(
		"/shops/:id/hiring-report.csv",
		{
			cost: "heavy",
			config,
			schema: {
				summary: "The same report as CSV for Excel, with every post",
				params: idParams,
				querystring: reportQuery,
			},
		},
		sendingCsv("hiring", async (request, language) =>
			reportAsCsv(await reportFor(request), language),
		),
	);

	app.put(
		"/posts/:id/hires/:seekerId",
		{
			cost: "write",
			config,
			schema: {
				summary:
					"Sets a hire's last day, as `PUT /hires/:id` does; null goes back to the agreed end",
				params: hireParams,
				body: lastDaySchema,
			},
		},
		async ({ user, params, body }) => {
			const key = { postId: params.id, seekerId: params.seekerId, ownerId: user.id };
			await setLastDay(ctx, user.id, key, body.leftOn, "leftOn");
			return body;
		},
	);

	app.get(
		"/shops/:id/budget",
		{
			cost: "search",
			config,
			schema: {
				summary:
					"A shop's budget, and what its hires and open posts cost in the 12 months from `month`",
				description:
					"`{ monthlyBudget, advertPrice, fiveOrMoreStaff, planned, unfilled, excepted }`. `planned` (those hired) and `unfilled` (the free places on open posts) map each month to won. Both leave out `exceptPostId`, whose own `hired` count and `planned` cost are in `excepted`.",
				params: idParams,
				querystring: commitmentsQuery,
			},
		},
		(request) => readCommitments(ctx, request.user.id, request.params.id, request.query),
	);

	app.put(
		"/shops/:id/budget",
		{
			cost: "write",
			config,
			schema: {
				summary:
					"Sets the monthly labour budget and the former price of an advert, from this month on. Null clears either",
				params: idParams,
				body: budgetRecord.change,
			},
		},
		(request) => changeBudget(ctx, request.user.id, request.params.id, request.body),
	);
}
