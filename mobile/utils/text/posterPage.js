import { create } from "qrcode";
import { t } from "../../src/locales/i18n";
import { a4Page, html } from "./html";
import { formatWage } from "./postText";

/** A scanner needs a margin of this many blank squares around a QR code. */
const QUIET_ZONE = 4;

const CSS = `
	body { display: flex; flex-direction: column; height: 255mm; text-align: center }
	h1 { margin: 4mm 0 0; font-size: 44pt }
	h2 { margin: 3mm 0 6mm; font-size: 24pt }
	ul { margin: 0; padding: 0; list-style: none; border-top: 1pt solid }
	li { padding: 3mm 0; font-size: 14pt; border-bottom: 1pt solid }
	li b { display: block; font-size: 17pt }
	svg { flex: 1 1 0; min-height: 0; width: 100% }
	p { margin: 0 0 2mm; font-size: 13pt }
	p b { font-size: 20pt }`;

function qrCode(text) {
	const { size, data } = create(text).modules;
	const squares = Array.from(data, (isDark, at) =>
		isDark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : "",
	);
	const box = [-QUIET_ZONE, -QUIET_ZONE, size + 2 * QUIET_ZONE, size + 2 * QUIET_ZONE].join(" ");
	return html`<svg viewBox="${box}" shape-rendering="crispEdges"><path d="${squares}" /></svg>`;
}

/** The A4 poster for a shop's door, in black alone so that any printer will do. */
export function posterPage({ shop, posts, url }) {
	const lines = posts.map((post) => html`<li><b>${post.title}</b>${formatWage(post)}</li>`);
	return a4Page({
		title: shop.name,
		css: CSS,
		body: html`<h1>${t("finding.poster.heading")}</h1>
			<h2>${shop.name}</h2>
			${
				lines.length > 0 &&
				html`<ul>
					${lines}
				</ul>`
			}
			${qrCode(url)}
			<p><b>${t("finding.poster.scan")}</b></p>
			<p>${t("finding.poster.noInstall")} · ${t("common.appName")}</p>`,
	});
}
