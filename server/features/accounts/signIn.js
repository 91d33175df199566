import { hash, verify } from "@node-rs/argon2";
import { resetQuota, spendQuota } from "../../platform/quotas.js";
import { startSession } from "../../platform/sessions.js";
import { readAccount } from "./account.js";
import { refusals } from "./refusals.js";

const findLogin = (ctx, loginId) =>
	ctx.db
		.selectFrom("users")
		.select(["id", "passwordHash", "suspendedAt"])
		.where("authSubject", "=", loginId)
		.executeTakeFirst();

/** Undefined if a racing request took the ID first. The library's default is argon2id. */
async function createLogin(ctx, { loginId, password, address }) {
	await spendQuota(ctx, "signUpsByAddress", address);
	return ctx.db
		.insertInto("users")
		.values({
			authSubject: loginId,
			passwordHash: await hash(password),
			createdAt: ctx.clock.now(),
		})
		.onConflict((conflict) => conflict.column("authSubject").doNothing())
		.returning("id")
		.executeTakeFirst();
}

/** The try is counted before it is judged, so guesses sent all at once are limited too. */
async function checkPassword(ctx, login, password) {
	await spendQuota(ctx, "passwordTries", login.id);
	if (!(await verify(login.passwordHash, password))) throw refusals.wrong_password();
	await resetQuota(ctx, "passwordTries", login.id);
}

export async function signIn(ctx, attempt) {
	await spendQuota(ctx, "signInsByAddress", attempt.address);
	let login = await findLogin(ctx, attempt.loginId);
	if (!login && !attempt.create) throw refusals.unknown_account();

	const created = login ? undefined : await createLogin(ctx, attempt);
	if (!created) {
		login ??= await findLogin(ctx, attempt.loginId);
		await checkPassword(ctx, login, attempt.password);
		if (login.suspendedAt) throw refusals.suspended();
	}
	const { id } = created ?? login;
	return {
		created: Boolean(created),
		token: await startSession(ctx, id),
		user: await readAccount(ctx, id),
	};
}
