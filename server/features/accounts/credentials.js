import { createHash, randomInt } from "node:crypto";
import { DAY_MS, RECOVERY_ALPHABET, RECOVERY_CODE_LENGTH } from "@local-part-time-job/domain";
import { verify } from "@node-rs/argon2";
import { transact } from "../../platform/context.js";
import { remember, remembers, resetQuota, spendQuota } from "../../platform/quotas.js";
import { refusals } from "./refusals.js";

/**
 * Finds the live account whose `column` is `value`, and gives its id and the hashes of its secrets.
 */
export const findLogin = (ctx, column, value) =>
	ctx.db
		.selectFrom("users")
		.select(["id", "passwordHash", "recoveryCodeHash"])
		.where(column, "=", value)
		.where("deletedAt", "is", null)
		.executeTakeFirst();

const PLACE_KNOWN_MS = 90 * DAY_MS;

/** A session lasts for as long as it is used, so a phone may go long between sign-ins. */
const DEVICE_KNOWN_MS = 366 * DAY_MS;

const isKnown = (ctx, userId, place) => remembers(ctx, "knownPlace", `${userId} ${place}`);

/**
 * Remembers the address, and the device if it sent a key, from which the account's holder has just
 * proved who they are.
 */
export async function trustOrigin(ctx, userId, { address, deviceKey }) {
	await remember(ctx, "knownPlace", `${userId} ${address}`, PLACE_KNOWN_MS);
	if (deviceKey) await remember(ctx, "knownPlace", `${userId} ${deviceKey}`, DEVICE_KNOWN_MS);
}

export const forgetTries = (ctx, userId, place) =>
	resetQuota(ctx, "passwordTries", `${userId} ${place}`);

/**
 * Checks a password and limits wrong tries. Tries are counted by where they come from, so that a
 * stranger's guesses cannot lock the holder out. That place is the session, or a device that has
 * signed in to this account before, or else the address, which a carrier may share among many
 * users. A second, wider limit catches guesses that are spread over many addresses, and the
 * holder's usual addresses are exempt from it. Each try is counted before the password is checked,
 * so guesses that are sent all at once are limited too.
 */
export async function checkPassword(ctx, login, password, { session, ...origin }) {
	if (!login) throw refusals.unknown_account();
	const { address, deviceKey } = origin;
	const isOwnDevice = deviceKey && (await isKnown(ctx, login.id, deviceKey));
	const place = session ?? (isOwnDevice ? deviceKey : address);
	await spendQuota(ctx, "passwordTries", `${login.id} ${place}`);
	if (!session && !(await isKnown(ctx, login.id, place)))
		await spendQuota(ctx, "passwordTriesFromNewPlaces", login.id);
	if (!(await verify(login.passwordHash, password))) throw refusals.wrong_password();
	await forgetTries(ctx, login.id, place);
	if (!session) await trustOrigin(ctx, login.id, origin);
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

/** A recovery code holds 100 random bits, so a fast hash is enough to protect it. */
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
