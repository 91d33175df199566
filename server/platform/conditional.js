// A record that people edit is read with an ETag. A PUT that sends it back as If-Match is refused
// if the record has changed since, so one device cannot overwrite another's change unseen.
import { createHash } from "node:crypto";
import { z } from "zod";
import { transact } from "./context.js";
import { lockNamed } from "./locks.js";
import { defineRefusals } from "./refusals.js";

const refusals = defineRefusals({
	changed_elsewhere: {
		status: 412,
		ko: "그사이 다른 곳에서 내용이 바뀌었어요. 다시 저장해 주세요.",
		en: "This has just been changed elsewhere. Please save again.",
	},
});

export const conditionHeader = z.object({
	"if-match": z
		.string()
		.optional()
		.describe("The `ETag` from reading this path. If the record has changed since, 412."),
});

/** Only the fields that can be edited count, so a new view or applicant does not change the tag. */
function tagOf({ fields }, record) {
	const values = JSON.stringify(Object.keys(fields).map((name) => record[name]));
	return `"${createHash("sha256").update(values).digest("base64url")}"`;
}

/**
 * Makes the handler of a GET that answers with `read(request)`, which is a record of this `kind`
 * (see the domain's `defineRecord`). A guest gets no tag, since it could betray a hidden phone number.
 */
export const tagged = (kind, read) => async (request, reply) => {
	const record = await read(request);
	if (request.user) reply.headers({ etag: tagOf(kind, record), "cache-control": "no-store" });
	return record;
};

/**
 * Makes the handler of a PUT that runs `change(ctx, request)`. `readOwn(ctx, request)` gives the
 * caller's record as it is now. An account's edits take turns, so none comes between check and write.
 */
export function ifUnchanged(ctx, kind, readOwn, change) {
	const handler = (request) =>
		transact(ctx, async (ctx) => {
			await lockNamed(ctx, `edits ${request.user.id}`);
			const seen = request.headers["if-match"];
			if (seen) {
				const tag = tagOf(kind, await readOwn(ctx, request));
				// The header may list several tags, and a proxy may have marked them as weak.
				if (seen !== "*" && !seen.includes(tag)) throw refusals.changed_elsewhere();
			}
			return change(ctx, request);
		});
	return Object.assign(handler, { takesCondition: true });
}
