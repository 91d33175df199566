import {
	accountRecord,
	NOTICE_TOPICS,
	passwordChangeSchema,
	passwordProofSchema,
	recoverySchema,
	signInSchema,
} from "@local-part-time-job/domain";
import { z } from "zod";
import { endSessions } from "../../platform/sessions.js";
import { changeAccount, readAccount, setTopicMuted } from "./account.js";
import { checkPassword, findLogin } from "./credentials.js";
import { deleteAccount } from "./deletion.js";
import { changePassword, recoverAccount, renewRecoveryCode } from "./passwords.js";
import { signIn } from "./signIn.js";

export default async function accountRoutes(app, { ctx }) {
	app.post(
		"/sign-in",
		{
			cost: "write",
			config: { public: true },
			schema: {
				summary: "Signs in, or with `create` makes the account. Gives `{ token, user }`",
				description:
					"A new account's answer also carries its `recoveryCode`, which is never shown again.",
				body: signInSchema,
			},
		},
		async (request, reply) => {
			const { created, ...session } = await signIn(ctx, { ...request.body, address: request.ip });
			return reply.code(created ? 201 : 200).send(session);
		},
	);

	app.post(
		"/recover",
		{
			cost: "heavy",
			config: { public: true },
			schema: {
				summary: "Replaces a forgotten password, given the recovery code, and signs in",
				description:
					"Gives `{ token, user, recoveryCode }`. The old code and every other session end.",
				body: recoverySchema,
			},
		},
		(request) => recoverAccount(ctx, { ...request.body, address: request.ip }),
	);

	app.post(
		"/sign-out",
		{ cost: "write", schema: { summary: "Ends this session and its sockets" } },
		async (request) => {
			await endSessions(ctx, (eb) => eb("tokenHash", "=", request.user.session));
			return {};
		},
	);

	app.get("/me", { cost: "read", schema: { summary: "The signed-in account" } }, (request) =>
		readAccount(ctx, request.user.id),
	);

	app.put(
		"/me",
		{
			cost: "write",
			schema: {
				summary: "Changes the account; choosing a role adds it to `roles`",
				body: accountRecord.change,
			},
		},
		(request) => changeAccount(ctx, request.user.id, request.body),
	);

	const params = z.object({ topic: z.enum(NOTICE_TOPICS) });

	app.put(
		"/me/muted-topics/:topic",
		{ cost: "write", schema: { summary: "Mutes one group of notices. Gives the account", params } },
		({ user, params }) => setTopicMuted(ctx, user.id, params.topic, true),
	);

	app.delete(
		"/me/muted-topics/:topic",
		{ cost: "write", schema: { summary: "Turns one group of notices back on", params } },
		async ({ user, params }, reply) => {
			await setTopicMuted(ctx, user.id, params.topic, false);
			return reply.code(204).send();
		},
	);

	app.put(
		"/me/password",
		{
			cost: "heavy",
			schema: {
				summary: "Changes the password, and ends every other session",
				description:
					"Gives a new `{ recoveryCode }`, since whoever knew the old password could have made the old code.",
				body: passwordChangeSchema,
			},
		},
		(request) => changePassword(ctx, request.user, request.body),
	);

	app.put(
		"/me/recovery-code",
		{
			cost: "heavy",
			schema: {
				summary: "Replaces the recovery code. Gives `{ recoveryCode }`",
				body: passwordProofSchema,
			},
		},
		(request) => renewRecoveryCode(ctx, request.user, request.body.password),
	);

	app.put(
		"/me/password-check",
		{
			cost: "heavy",
			schema: {
				summary: "Checks the password, as the app does before it deletes the account",
				body: passwordProofSchema,
			},
		},
		async ({ user, body }) => {
			await checkPassword(ctx, await findLogin(ctx, "id", user.id), body.password, user);
			return {};
		},
	);

	app.delete(
		"/me",
		{
			cost: "heavy",
			schema: {
				summary: "Deletes the account and everything personal",
				description:
					"Its messages remain, from a deleted user, and so do other people's applications to its posts.",
			},
		},
		async (request, reply) => {
			await deleteAccount(ctx, request.user.id);
			return reply.code(204).send();
		},
	);
}
