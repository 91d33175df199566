import { NOTICE_KINDS } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import chat from "./chat";
import hires from "./hires";
import listings from "./listings";
import moderation from "./moderation";
import papers from "./papers";
import people from "./people";
import posts from "./posts";
import shifts from "./shifts";

/**
 * Describes how each of the domain's NOTICE_KINDS is shown. Each area has its own file.
 *
 * - `icon` and `hue` draw it, and `tab` is the tab whose badge counts it.
 * - `target(data)` is the screen that it opens while its subject exists.
 * - `outlivesSubject` means that the target can still be opened after the subject is gone.
 * - `title` is the key of its text, if that is not `notices.kind.KIND`.
 * - `words(data)` gives the values that fill that text.
 * - `body(data)` replaces the usual second line, which names the person, place and subject.
 */
const LOOKS = {
	...chat,
	...hires,
	...listings,
	...moderation,
	...papers,
	...people,
	...posts,
	...shifts,
};

const INBOX = { screen: "Notices" };

/** A newer server may send a kind that this release has never heard of. */
const UNKNOWN = { icon: "notifications", hue: "slate", target: () => INBOX };

export const kindsOnTab = (tab) => Object.keys(LOOKS).filter((kind) => LOOKS[kind].tab === tab);

/** Turns a stored notice into `{ id, title, body, icon, hue, target, isGone }`. */
export function describeNotice({ id, kind, data, subject, who }) {
	const look = LOOKS[kind] ?? UNKNOWN;
	const type = NOTICE_KINDS[kind]?.subject;
	const isGone = Boolean(type) && subject === null && !look.outlivesSubject;
	const about = [who, subject?.place, subject?.title ?? data[`${type}Title`]];
	return {
		id,
		isGone,
		icon: look.icon,
		hue: isGone ? "slate" : look.hue,
		title: t([look.title ?? `notices.kind.${kind}`, "notices.title"], {
			context: data.status,
			...look.words?.(data),
		}),
		body: look.body?.(data) ?? about.filter(Boolean).join(" · "),
		target: { ...(isGone ? INBOX : look.target(data)), noticeId: id },
	};
}
