import { hash } from "@node-rs/argon2";
import { spendQuota } from "../../platform/quotas.js";
import { endSessions } from "../../platform/sessions.js";
import {
	checkPassword,
	findLogin,
	forgetTries,
	hashRecoveryCode,
	issueRecoveryCode,
	trustOrigin,
	whileLoginHolds,
} from "./credentials.js";
import { refusals } from "./refusals.js";
import { openSession } from "./signIn.js";

/**
 * Shuts out whoever knew the old password, by ending their sessions and any recovery code that they
 * made.
 */
async function replacePassword(ctx, userId, passwordHash, keptSession = null) {
	await ctx.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
	await endSessions(ctx, (eb) =>
		eb("userId", "=", userId).and("tokenHash", "is distinct from", keptSession),
	);
	return { recoveryCode: await issueRecoveryCode(ctx, userId) };
}

export async function changePassword(ctx, user, { password, newPassword }) {
	const login = await findLogin(ctx, "id", user.id);
	await checkPassword(ctx, login, password, user);
	const passwordHash = await hash(newPassword);
	return whileLoginHolds(ctx, login, (ctx) =>
		replacePassword(ctx, user.id, passwordHash, user.session),
	);
}

/** The password is required, so that someone who borrows a phone cannot take the account over. */
export async function renewRecoveryCode(ctx, user, password) {
	const login = await findLogin(ctx, "id", user.id);
	await checkPassword(ctx, login, password, user);
	return whileLoginHolds(ctx, login, async (ctx) => ({
		recoveryCode: await issueRecoveryCode(ctx, user.id),
	}));
}

/**
 * A recovery code cannot be guessed, so it is accepted even while wrong passwords have locked the
 * account.
 */
export async function recoverAccount(ctx, { loginId, recoveryCode, newPassword, ...origin }) {
	await spendQuota(ctx, "signInsByAddress", origin.address);
	const login = await findLogin(ctx, "authSubject", loginId);
	if (!login) throw refusals.unknown_account();
	if (login.recoveryCodeHash !== hashRecoveryCode(recoveryCode))
		throw refusals.wrong_recovery_code();

	const passwordHash = await hash(newPassword);
	return whileLoginHolds(ctx, login, async (ctx) => {
		for (const place of Object.values(origin)) await forgetTries(ctx, login.id, place);
		await trustOrigin(ctx, login.id, origin);
		const nextCode = await replacePassword(ctx, login.id, passwordHash);
		return { ...(await openSession(ctx, login.id)), ...nextCode };
	});
}
