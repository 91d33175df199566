import fastifyStatic from "@fastify/static";
import { notFound } from "../refusals.js";

/** Exported scripts and assets carry a content hash in their names. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/**
 * Serves the built browser app from `root`, if there is one. Any other address that could be a deep
 * link gets the app's page.
 */
export async function serveBrowserApp(app, root) {
	if (root) {
		await app.register(fastifyStatic, {
			root,
			preCompressed: true,
			cacheControl: false,
			setHeaders: (reply, file) =>
				reply.header(
					"cache-control",
					HASHED.test(file) ? "public, max-age=31536000, immutable" : "no-cache",
				),
		});
	}
	app.setNotFoundHandler((request, reply) => {
		const isPage = request.method === "GET" && /^\/(?!api\b)[^.?]*(\?|$)/.test(request.url);
		if (root && isPage) return reply.sendFile("index.html");
		throw notFound();
	});
}
