import { Readable } from "node:stream";
import { writtenJson } from "../../platform/http/writtenJson.js";
import { gatherOwnData } from "./gather.js";

/**
 * The limit on an account's simultaneous heavy requests stops applying once an answer begins. So
 * each piece of the download waits for a turn of its own, and several downloads by one account load
 * the server no more than one does.
 */
async function* inTurns(ctx, userId, pieces) {
	try {
		for (;;) {
			const { done, value } = await ctx.limits.inTurn("heavy", { userId }, () => pieces.next());
			if (done) return;
			yield value;
		}
	} catch (err) {
		// The answer has begun, so all that the client can be told is that it broke off.
		ctx.log.warn({ err }, "a download broke off");
		throw err;
	}
}

export default async function downloadRoutes(app, { ctx }) {
	app.get(
		"/me/data",
		{
			cost: "heavy",
			schema: {
				summary: "One's own data, as a list for each kind of record",
				description: "Of other people it holds only what the app already shows the user.",
			},
		},
		writtenJson(({ user }) => Readable.from(inTurns(ctx, user.id, gatherOwnData(ctx, user.id)))),
	);
}
