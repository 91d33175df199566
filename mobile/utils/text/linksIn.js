import { phoneNumber, tryCheck } from "@local-part-time-job/domain";
import { find } from "linkifyjs";

const MOST_LINKS = 3;

/**
 * Digits that are part of a longer run, such as a bank account, are not taken for a phone number.
 */
const PHONE_LIKE =
	/(?<![\d-])(?:(?:\+82[ -]?|0)\d{1,3}[ .)-]{0,2}\d{3,4}[ .-]?\d{4}|1[568]\d\d-\d{4})(?!-?\d)/g;

/**
 * Korean attaches a particle directly to an address, as in "naver.com에서", so a space is added
 * there.
 */
const BEFORE_PARTICLE = /(\.[a-z]{2,}|[/=][\w-]+)(?=[가-힣])/gi;

/**
 * The web addresses and phone numbers in a message, as `{ kind, label, href }`. An address is
 * labelled with the host that it really opens.
 */
export function linksIn(body) {
	const text = body.normalize("NFKC").replace(BEFORE_PARTICLE, "$1 ");
	const found = find(text, "url", { defaultProtocol: "https" });
	const pages = found.flatMap(({ href }) => {
		const host = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]+)/i.exec(href)?.[1];
		return host ? { kind: "open", label: host, href } : [];
	});
	const words = found.reduce((rest, { value }) => rest.replace(value, " "), text);
	const phones = (words.match(PHONE_LIKE) ?? []).flatMap((typed) => {
		const { value } = tryCheck(phoneNumber, typed);
		return value ? { kind: "call", label: value, href: `tel:${value}` } : [];
	});
	const distinct = new Map([...phones, ...pages].map((link) => [link.href, link]));
	return [...distinct.values()].slice(0, MOST_LINKS);
}
