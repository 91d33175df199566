import { createHash, randomInt } from "node:crypto";
import { DAY_MS, RECOVERY_ALPHABET, RECOVERY_CODE_LENGTH } from "@local-part-time-job/domain";
import { verify } from "@node-rs/argon2";
import { transact } from "../../platform/context.js";
import { remember, remembers, resetQuota, spendQuota } from "../../platform/quotas.js";
import { refusals } from "./refusals.js";

/** The secrets of the account whose `column` is `value`, or undefined. */
export const findLogin = (ctx, column, value) =>
	ctx.db
		.selectFrom("users")
		.select(["id", "passwordHash", "recoveryCodeHash"])
		.where(column, "=", value)
		.where("deletedAt", "is", null)
		.executeTakeFirst();

const PLACE_KNOWN_MS = 90 * DAY_MS;

/**
 * Notes that the account's holder has proved who they are from `place`, which is an address or a
 * session.
 */
export async function trustPlace(ctx, userId, place) {
	await resetQuota(ctx, "passwordTries", `${userId} ${place}`);
	await remember(ctx, "knownPlace", `${userId} ${place}`, PLACE_KNOWN_MS);
}

/**
 * Tries are counted by where they come from, `{ address }` or `{ session }`, so a stranger's wrong
 * guesses lock nobody else out. Guesses spread over many addresses meet a second, wider limit, from
 * which the holder's usual addresses are exempt. Each try is counted before the password is
 * checked, so guesses that are sent all at once are limited too.
 */
export async function checkPassword(ctx, login, password, { address, session }) {
	if (!login) throw refusals.unknown_account();
	const place = session ?? address;
	await spendQuota(ctx, "passwordTries", `${login.id} ${place}`);
	if (!session && !(await remembers(ctx, "knownPlace", `${login.id} ${place}`)))
		await spendQuota(ctx, "passwordTriesFromNewPlaces", login.id);
	if (!(await verify(login.passwordHash, password))) throw refusals.wrong_password();
	await trustPlace(ctx, login.id, place);
}

/**
 * Runs `work` with the account locked, unless the account has been suspended or its password
 * changed since `login` was read. Checking a password is too slow to do under the lock, so this
 * catches any change that was made during the check.
 */
export const whileLoginHolds = (ctx, login, work) =>
	transact(ctx, async (ctx) => {
		const { suspendedAt } = await ctx.db
			.selectFrom("users")
			.select("suspendedAt")
			.where("id", "=", login.id)
			.where("passwordHash", "=", login.passwordHash)
			.forNoKeyUpdate()
			.executeTakeFirstOrThrow(() => refusals.wrong_password());
		if (suspendedAt) throw refusals.suspended();
		return work(ctx);
	});

/** A code holds 100 random bits, so a fast hash protects it. */
export const hashRecoveryCode = (code) => createHash("sha256").update(code).digest("hex");

/** Replaces the account's recovery code, and gives the new one in groups of five. */
export async function issueRecoveryCode(ctx, userId) {
	const code = Array.from(
		{ length: RECOVERY_CODE_LENGTH },
		() => RECOVERY_ALPHABET[randomInt(RECOVERY_ALPHABET.length)],
	).join("");
	await ctx.db
		.updateTable("users")
		.set({ recoveryCodeHash: hashRecoveryCode(code) })
		.where("id", "=", userId)
		.execute();
	return code.match(/.{5}/g).join("-");
}
