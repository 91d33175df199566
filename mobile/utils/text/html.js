// These helpers build pages for printing. Values put into an html`` template are escaped.
import escapeHtml from "escape-html";
import i18n from "../../src/locales/i18n";

class Markup {
	constructor(source) {
		this.source = source;
	}
}

function sourceOf(value) {
	if (value instanceof Markup) return value.source;
	if (Array.isArray(value)) return value.map(sourceOf).join("");
	return value === false ? "" : escapeHtml(value ?? "");
}

/**
 * Escapes each value, except for other html`` results and lists of them. False, null and undefined
 * are left out.
 */
export const html = (parts, ...values) =>
	new Markup(String.raw({ raw: parts }, ...values.map(sourceOf)));

const PAGE_CSS = `
	@page { size: A4; margin: 16mm }
	body { margin: 0; font-family: system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere }`;

/**
 * Returns a whole A4 document as a string, for `printPage` and `sharePage`. `body` must come from
 * html``. `css` is not escaped, so it must never contain a user's text.
 */
export const a4Page = ({ title, css = "", body }) =>
	[
		`<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8">`,
		`<title>${sourceOf(title)}</title><style>${PAGE_CSS}${css}</style></head>`,
		`<body>${sourceOf(body)}</body></html>`,
	].join("");
