// A shop's code changes every few minutes, so a photo of it is soon of no use.
import { createHmac, randomBytes } from "node:crypto";
import { CLOCK_CODE_DIGITS, MINUTE_MS } from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { ownShop } from "../shops/shop.js";

const PERIOD_MS = 3 * MINUTE_MS;

const periodOf = (ctx) => Math.floor(ctx.clock.now() / PERIOD_MS);

const codeFor = (secret, period) =>
	String(createHmac("sha256", secret).update(String(period)).digest().readUIntBE(0, 6))
		.padStart(CLOCK_CODE_DIGITS, "0")
		.slice(-CLOCK_CODE_DIGITS);

const secretOf = async (ctx, shopId) =>
	(
		await ctx.db
			.selectFrom("clockSecrets")
			.select("secret")
			.where("shopId", "=", shopId)
			.executeTakeFirst()
	)?.secret;

export const readClockCode = (ctx, ownerId, shopId) =>
	transact(ctx, async (ctx) => {
		await ownShop(ctx, ownerId, shopId);
		await ctx.db
			.insertInto("clockSecrets")
			.values({ shopId, secret: randomBytes(32).toString("hex") })
			.onConflict((conflict) => conflict.doNothing())
			.execute();
		const period = periodOf(ctx);
		const code = codeFor(await secretOf(ctx, shopId), period);
		return { code, changesAt: new Date((period + 1) * PERIOD_MS) };
	});

/** The code before the present one counts too, since it may change while someone types it. */
export async function isClockCode(ctx, shopId, code) {
	const secret = await secretOf(ctx, shopId);
	return Boolean(secret) && [0, 1].some((ago) => codeFor(secret, periodOf(ctx) - ago) === code);
}
