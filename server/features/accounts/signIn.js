import { hash } from "@node-rs/argon2";
import { spendQuota } from "../../platform/quotas.js";
import { startSession } from "../../platform/sessions.js";
import { readAccount } from "./account.js";
import {
	checkPassword,
	findLogin,
	issueRecoveryCode,
	trustOrigin,
	whileLoginHolds,
} from "./credentials.js";

/**
 * Makes an account, hashing its password with argon2id, the library's default. It gives undefined
 * if a simultaneous request took the login ID first.
 */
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
		.returning(["id", "passwordHash"])
		.executeTakeFirst();
}

export const openSession = async (ctx, userId) => ({
	token: await startSession(ctx, userId),
	user: await readAccount(ctx, userId),
});

export async function signIn(ctx, attempt) {
	await spendQuota(ctx, "signInsByAddress", attempt.address);
	const find = () => findLogin(ctx, "authSubject", attempt.loginId);
	const created = attempt.create && !(await find()) && (await createLogin(ctx, attempt));
	const login = created || (await find());
	if (created) await trustOrigin(ctx, login.id, attempt);
	else await checkPassword(ctx, login, attempt.password, attempt);

	return whileLoginHolds(ctx, login, async (ctx) => ({
		...(await openSession(ctx, login.id)),
		...(created && { created: true, recoveryCode: await issueRecoveryCode(ctx, login.id) }),
	}));
}
