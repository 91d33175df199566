import { OutgoingMessage } from "node:http";
import cors from "@fastify/cors";
import helmet from "helmet";

/** The browser app keeps its token in local storage, so no script but its own may run. */
const CONTENT_POLICY = {
	defaultSrc: ["'self'"],
	scriptSrc: ["'self'"],
	// React Native for Web writes its style sheets at run time.
	styleSrc: ["'self'", "'unsafe-inline'"],
	imgSrc: ["'self'", "data:", "blob:", "https://api.mapbox.com"],
	connectSrc: ["'self'", "data:", "blob:", "https://*.sentry.io"],
	objectSrc: ["'none'"],
	baseUri: ["'none'"],
	frameAncestors: ["'none'"],
};

/** The headers never vary, so Helmet is run once here and not on every request. */
function securityHeaders() {
	const sample = new OutgoingMessage();
	const addHeaders = helmet({
		contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
		// Mapbox honours a token that is restricted to this site only if it is told the origin.
		referrerPolicy: { policy: "strict-origin" },
	});
	addHeaders({}, sample, () => {});
	return sample.getHeaders();
}

export async function protect(app) {
	const headers = securityHeaders();
	app.addHook("onRequest", (request, reply, done) => {
		reply.headers(headers);
		done();
	});
	// Sessions travel as bearer tokens, never cookies, so another origin gains nothing by calling.
	await app.register(cors, {
		methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
		exposedHeaders: ["etag"],
	});
}
