import { withoutPhoneNumbers } from "@local-part-time-job/domain";

const MEMBERS_ONLY = new Set(["ownerId", "phone"]);
/** These hold an id or a cursor, whose digits could be taken for a phone number. */
const NOT_TEXT = /^id$|Id$|Cursor$/;

function forGuests(key, value) {
	if (MEMBERS_ONLY.has(key)) return undefined;
	const isText = typeof value === "string" && !NOT_TEXT.test(key) && !value.startsWith("/api/");
	return isText ? withoutPhoneNumbers(value) : value;
}

/**
 * These are the options of a route that also answers guests, for whom `request.user` is null. The
 * owner's id and every phone number, even one typed into a text, are removed from a guest's answer.
 */
export const OPEN_TO_GUESTS = {
	config: { guests: true },
	onSend(request, reply, payload, done) {
		const isForGuest = !request.user && reply.statusCode === 200;
		done(null, isForGuest ? JSON.stringify(JSON.parse(payload), forGuests) : payload);
	},
};

/** The caller's id, or null for a guest. */
export const viewerOf = (request) => request.user?.id ?? null;
