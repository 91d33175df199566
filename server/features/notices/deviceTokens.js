import { transact } from "../../platform/context.js";
import { commonRefusals } from "../../platform/refusals.js";

/**
 * Stores a push token. A session has one token, and a token belongs to whoever last signed in on
 * its device.
 */
export const saveDeviceToken = (ctx, { id: userId, session }, token) =>
	transact(ctx, async (ctx) => {
		await ctx.db
			.selectFrom("sessions")
			.select("userId")
			.where("tokenHash", "=", session)
			.forUpdate()
			.executeTakeFirstOrThrow(() => commonRefusals.unauthorized());
		await ctx.db.deleteFrom("deviceTokens").where("session", "=", session).execute();
		const holder = { userId, session, updatedAt: ctx.clock.now() };
		return ctx.db
			.insertInto("deviceTokens")
			.values({ token, ...holder })
			.onConflict((conflict) => conflict.column("token").doUpdateSet(holder))
			.returning(["userId", "token", "updatedAt"])
			.executeTakeFirstOrThrow();
	});
