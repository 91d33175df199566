import { tryCheck } from "@local-part-time-job/domain";
import Fastify, { errorCodes } from "fastify";
import { z } from "zod";
import { describeFailure, languageOf } from "../refusals.js";

const MAX_BODY_BYTES = 64 * 1024;

/**
 * A request that has not fully arrived within these times is dropped, which frees whatever it held.
 */
const MS_TO_ARRIVE = { headers: 20_000, whole: 60_000 };

/** An answer that the client has not read for this long is dropped too. */
const MOST_MS_SILENT = 120_000;

/**
 * Drops empty parameters, since a form also sends the filters that were left blank, as in
 * `?minWage=&cursor=`.
 */
const withoutBlanks = (query) =>
	Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

function warnOfUntrustedProxy(app, log) {
	let hasWarned = false;
	app.addHook("onRequest", (request, reply, done) => {
		if (!hasWarned && request.headers["x-forwarded-for"]) {
			hasWarned = true;
			log.warn(
				"A request came with X-Forwarded-For, but TRUSTED_PROXY is not set. If this server is behind a proxy, set it to the proxy's address, or everyone shares one address's limits.",
			);
		}
		done();
	});
}

/**
 * Builds a Fastify server that checks input with the domain's schemas, and gives every error the
 * API's one shape.
 */
export function createHttpServer({ settings, log }) {
	function refuse(failure, request, reply) {
		const { status, error } = describeFailure(
			failure,
			languageOf(request.headers["accept-language"]),
			log,
		);
		reply.code(status).send({ error });
	}

	const app = Fastify({
		bodyLimit: MAX_BODY_BYTES,
		connectionTimeout: MOST_MS_SILENT,
		requestTimeout: MS_TO_ARRIVE.whole,
		http: { headersTimeout: MS_TO_ARRIVE.headers, connectionsCheckingInterval: 1000 },
		// Loading the routes can take longer than the default 10 seconds on a slow or busy host.
		pluginTimeout: 0,
		trustProxy: settings.trustedProxy,
		frameworkErrors: refuse,
	});
	app.setValidatorCompiler(({ schema, httpPart }) => {
		let compiled;
		const validate = (input) => tryCheck((compiled ??= z.compile(schema)), input);
		return httpPart === "querystring" ? (query) => validate(withoutBlanks(query)) : validate;
	});
	app.setErrorHandler(refuse);

	// Many clients label a request that has no body as JSON, and axios and curl label it as a form.
	const parseJson = app.getDefaultJsonParser("error", "error");
	app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
		body === "" ? done(null, undefined) : parseJson(request, body, done),
	);
	app.addContentTypeParser("*", { parseAs: "string" }, (request, body, done) =>
		done(body === "" ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
	);

	if (!settings.trustedProxy) warnOfUntrustedProxy(app, log);

	// The route's pattern is logged, never its address: a query string can hold coordinates.
	app.addHook("onResponse", (request, reply, done) => {
		log.info({
			method: request.method,
			route: request.routeOptions.url,
			status: reply.statusCode,
			ms: Math.round(reply.elapsedTime),
		});
		done();
	});
	return app;
}
