import { NOTICE_KINDS } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";
import chat from "./chat";
import hires from "./hires";
import listings from "./listings";
import moderation from "./moderation";
import papers from "./papers";
import people from "./people";
import posts from "./posts";
import shifts from "./shifts";

/**
 * The look of each kind in the domain's NOTICE_KINDS, from one file an area:
 *
 * - `icon`, `hue`, and the `tab` whose badge counts it
 * - `target(data)`: the screen that it opens, unless its subject is gone. With `outlivesSubject`,
 *   that screen still has something to show
 * - `title`: its text's key, if not `notices.kind.KIND`, and `words(data)` to fill that text
 * - `body(data)`: in place of who, where and what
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

/** A stored notice as `{ id, title, body, icon, hue, target, isGone }`. */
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
		title: i18n.t([look.title ?? `notices.kind.${kind}`, "notices.title"], {
			context: data.status,
			...look.words?.(data),
		}),
		body: look.body?.(data) ?? about.filter(Boolean).join(" · "),
		target: { ...(isGone ? INBOX : look.target(data)), noticeId: id },
	};
}
