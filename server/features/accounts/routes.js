import { accountRecord, signInSchema } from "@local-part-time-job/domain";
import { endSessions } from "../../platform/sessions.js";
import { changeAccount, readAccount } from "./account.js";
import { signIn } from "./signIn.js";

export default async function accountRoutes(app, { ctx }) {
	app.post(
		"/sign-in",
		{
			config: { public: true },
			schema: {
				summary: "Signs in, or with `create` makes the account. Gives `{ token, user }`",
				body: signInSchema,
			},
		},
		async (request, reply) => {
			const { created, ...session } = await signIn(ctx, { ...request.body, address: request.ip });
			return reply.code(created ? 201 : 200).send(session);
		},
	);

	app.post(
		"/sign-out",
		{ schema: { summary: "Ends this session and its sockets" } },
		async (request) => {
			await endSessions(ctx, (eb) => eb("tokenHash", "=", request.user.session));
			return {};
		},
	);

	app.get("/me", { schema: { summary: "The signed-in account" } }, (request) =>
		readAccount(ctx, request.user.id),
	);

	app.put(
		"/me",
		{
			schema: {
				summary: "Changes the account; choosing a role adds it to `roles`",
				body: accountRecord.change,
			},
		},
		(request) => changeAccount(ctx, request.user.id, request.body),
	);
}
