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

/** The account's holder has proved who they are from `place`: an address, or one of its sessions. */
export async function trustPlace(ctx, userId, place) {
	await resetQuota(ctx, "passwordTries", `${userId} ${place}`);
	await remember(ctx, "knownPlace", `${userId} ${place}`, PLACE_KNOWN_MS);
}

/**
 * Tries are counted by where they come from, `{ address }` or `{ session }`, so a stranger locks
 * out nobody else. Guesses from many addresses meet a wider limit, which spares the holder's own.
 * A try is counted before it is judged, so guesses sent all at once are limited too.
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
 * Runs `work` with the account locked, unless it is suspended or its password has changed since
 * `login` was read. Hashing is too slow to do under the lock, so this closes the gap after it.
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
