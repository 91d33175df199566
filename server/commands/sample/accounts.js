import { CONSENTS, consentTo } from "@local-part-time-job/domain";
import { changeAccount } from "../../features/accounts/account.js";
import { signIn } from "../../features/accounts/signIn.js";
import { giveConsents } from "../../features/consents/consents.js";

const PASSWORD = "sample-password";

export const SAMPLE_LOGINS = `Sample logins: sample-owner, sample-seeker and sample-operator. Password: ${PASSWORD}`;

/** Adds an account whose login ID is "sample-" followed by `login`, and gives its id. */
export async function addLogin(ctx, role, name, login = role) {
	const attempt = { loginId: `sample-${login}`, password: PASSWORD, create: true, address: "seed" };
	const { user } = await signIn(ctx, attempt);
	await changeAccount(ctx, user.id, { activeRole: role, displayName: `샘플 ${name}` });
	await giveConsents(ctx, user.id, consentTo(CONSENTS));
	return user.id;
}

/** Adds an account that nobody can sign in to, and gives its id. */
export async function addBystander(ctx, role, name) {
	const { id } = await ctx.db
		.insertInto("users")
		.values({ createdAt: ctx.clock.now() })
		.returning("id")
		.executeTakeFirstOrThrow();
	await changeAccount(ctx, id, { activeRole: role, displayName: `샘플 ${name}` });
	return id;
}
