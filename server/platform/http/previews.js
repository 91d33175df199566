import fs from "node:fs/promises";
import path from "node:path";
import { idParams, tryCheck, withoutPhoneNumbers } from "@local-part-time-job/domain";
import escapeHtml from "escape-html";
import { loadFromFeatures } from "../featureFiles.js";

function openGraphTags({ title, description, image }, origin) {
	const tags = {
		type: "website",
		locale: "ko_KR",
		title: withoutPhoneNumbers(title),
		description: withoutPhoneNumbers(description),
		...(image && { image: origin + image }),
	};
	return Object.entries(tags)
		.map(([name, text]) => `<meta property="og:${name}" content="${escapeHtml(text)}" />`)
		.join("");
}

/**
 * Serves the browser app's page with Open Graph tags, at each address in a feature's `previews.js`.
 * That file maps an address to `(ctx, id) => { title, description, image? }`. If the record is not
 * found, the page has no tags.
 */
export async function servePreviews(app, ctx, root) {
	const previews = Object.assign({}, ...(await loadFromFeatures("previews.js")));

	async function tagsFor(request, preview) {
		const { value, error } = tryCheck(idParams, request.params);
		if (error) return "";
		ctx.limits.spend("read", { address: request.ip });
		try {
			return openGraphTags(await preview(ctx, value.id), `${request.protocol}://${request.host}`);
		} catch (failure) {
			if (failure.status === 404) return "";
			throw failure;
		}
	}

	for (const [address, preview] of Object.entries(previews)) {
		app.get(address, { schema: { hide: true } }, async (request, reply) => {
			const page = await fs.readFile(path.join(root, "index.html"), "utf8");
			const tags = await tagsFor(request, preview);
			reply.type("text/html; charset=utf-8").header("cache-control", "no-cache");
			return page.replace("</head>", (end) => tags + end);
		});
	}
}
