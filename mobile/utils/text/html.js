// Pages for printing. Whatever is put into an html`` template stays text.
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

/** Escapes each value, but for other html`` and lists of them. False, null and undefined give nothing. */
export const html = (parts, ...values) =>
	new Markup(String.raw({ raw: parts }, ...values.map(sourceOf)));

const PAGE_CSS = `
	@page { size: A4; margin: 16mm }
	body { margin: 0; font-family: system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere }`;

/** A whole A4 document as a string, for `printPage` and `sharePage`. `body` is html``, and `css` is ours. */
export const a4Page = ({ title, css = "", body }) =>
	[
		`<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8">`,
		`<title>${sourceOf(title)}</title><style>${PAGE_CSS}${css}</style></head>`,
		`<body>${sourceOf(body)}</body></html>`,
	].join("");
