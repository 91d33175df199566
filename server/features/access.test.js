import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { io } from "socket.io-client";
import { OUTSIDERS } from "../../tests/support/accessColumns.js";
import { AREAS, BLANK, EVENTS, fill, filled, ROUTES } from "../../tests/support/accessTable.js";
import { photoForm } from "../../tests/support/fixtures.js";
import { inAddress, MALFORMED, malformedJson } from "../../tests/support/malformed.js";
import { startTestServer } from "../../tests/support/testServer.js";
import { dataTables } from "../platform/database/tables.js";
import { COSTS } from "../platform/limits.js";

const SEED = 11;
const RUNS_PER_FIELD = 8;

let server;
before(async () => {
	server = await startTestServer();
	server.clock.set("2027-03-10T03:00:00Z");
});
after(() => server.close());

const shapeOf = (route) => route.replace(BLANK, "{}");

/** The OpenAPI operation of every route that the server has, by its shape. */
const servedRoutes = () =>
	new Map(
		Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
			Object.entries(methods).map(([method, operation]) => [
				shapeOf(`${method.toUpperCase()} ${path.replace("/api", "")}`),
				operation,
			]),
		),
	);

/** The status of a row's request. A `fault` puts its `json` in place of one field, or of the body. */
async function call(caller, route, { query, body, form } = {}, fault = {}) {
	const [method, template] = route.split(" ");
	const path = fault.in === "path" ? template.replace(fault.name, inAddress(fault.json)) : template;
	if (form) return (await caller.send(method, path, form)).status;

	const search = new URLSearchParams(filled(query, caller));
	if (fault.in === "query") search.delete(fault.name);
	const extra = fault.in === "query" ? `&${fault.name}=${inAddress(fault.json)}` : "";

	const fields = filled(body, caller);
	let payload = JSON.stringify(fields);
	if (fault.in === "whole") payload = fault.json;
	if (fault.in === "body")
		payload = JSON.stringify({ ...fields, [fault.name]: "{fault}" }).replace(
			'"{fault}"',
			() => fault.json,
		);

	const { statusCode } = await server.app.inject({
		method,
		url: `/api${fill(path, caller)}?${search}${extra}`,
		headers: {
			"content-type": "application/json",
			...(caller.token && { authorization: `Bearer ${caller.token}` }),
		},
		payload,
	});
	return statusCode;
}

/** Every place in a route's request that takes a value, optional ones included. */
function fieldsOf(route, { parameters = [], requestBody }) {
	const body = requestBody?.content["application/json"]?.schema.properties;
	return [
		...(route.match(BLANK) ?? []).map((name) => ({ in: "path", name })),
		...parameters.filter((p) => p.in === "query").map(({ name }) => ({ in: "query", name })),
		...Object.keys(body ?? {}).map((name) => ({ in: "body", name })),
		...(body ? [{ in: "whole" }] : []),
	];
}

async function emit(socket, event, payload) {
	const { ok, error } = await socket.timeout(10_000).emitWithAck(event, payload);
	return ok ? "ok" : error.code;
}

async function emitOnce(caller, event, payload) {
	const socket = await caller.connect().catch((refusal) => refusal);
	if (socket instanceof Error) return socket.data.code;
	return emit(socket, event, filled(payload, caller)).finally(() => socket.close());
}

/**
 * A row's callers and their answers, with the operator's column before the last. Outside the
 * console an operator is answered as a stranger is, unless the row names another answer.
 */
function columnsOf(answers, { as = "owner", operator = answers[OUTSIDERS.indexOf("stranger")] }) {
	if (as === "operator") return [[...OUTSIDERS, as], answers];
	return [[...OUTSIDERS, "operator", as], answers.toSpliced(-1, 0, operator)];
}

/** A line for each caller whose answer is not the one in its column. */
async function surprises(name, callers, expected, ask) {
	const lines = [];
	for (const [column, who] of callers.entries()) {
		const answer = await ask(who);
		if (answer !== expected[column])
			lines.push(`${name} as ${who}: ${answer}, not ${expected[column]}`);
	}
	return lines;
}

test("every route and socket event has a row in the access table", () => {
	assert.deepEqual(
		new Set(ROUTES.map(([route]) => shapeOf(route))),
		new Set(servedRoutes().keys()),
	);
	assert.deepEqual(
		new Set(EVENTS.map(([event]) => event)),
		new Set(server.ctx.realtime.events.keys()),
	);
});

test("every route and socket event names a cost, which sets its limit", () => {
	const events = [...server.ctx.realtime.events].map(([event, { cost }]) => [event, cost]);
	assert.equal(server.routeCosts.size, servedRoutes().size);
	const unlimited = [...server.routeCosts, ...events].filter(([, cost]) => !(cost in COSTS));
	assert.deepEqual(unlimited, []);
});

test("each route and event answers each kind of caller as the table says", async () => {
	const wrong = [];
	for (const { routes, events, makeScene } of AREAS) {
		let scene = await makeScene(server);
		for (const [event, codes, payload] of events) {
			const ask = (who) => emitOnce(scene[who], event, payload);
			wrong.push(...(await surprises(event, ...columnsOf(codes, {}), ask)));
		}
		for (const [route, statuses, request = {}] of routes) {
			scene ??= await makeScene(server);
			const ask = (who) => call(scene[who], route, request);
			wrong.push(...(await surprises(route, ...columnsOf(statuses, request), ask)));
			if (request.endsScene) scene = undefined;
		}
	}
	assert.deepEqual(wrong, []);
});

/** Every row of the table, with the caller who has the right to it. */
async function rightfulCalls() {
	const calls = { routes: [], events: [] };
	for (const { routes, events, makeScene } of AREAS) {
		const scene = await makeScene(server);
		for (const [route, , request = {}] of routes)
			calls.routes.push({ route, request, caller: scene[request.as ?? "owner"] });
		for (const [event, , payload] of events)
			calls.events.push({ event, payload, caller: scene.owner });
	}
	return calls;
}

/** Until the test ends, every commit that writes fails. Gives a count of those failures so far. */
async function failCommits(t) {
	const { db, log } = server.ctx;
	const triggers = (await dataTables(db)).map(
		({ name }) => `create constraint trigger fail after insert or update or delete on ${name}
			initially deferred for each row execute function fail_commit();`,
	);
	await sql
		.raw(
			`
		create sequence failed_commits;
		create function fail_commit() returns trigger language plpgsql as
			$$ begin perform nextval('failed_commits'); raise disk_full; end $$;
		${triggers.join("")}`,
		)
		.execute(db);
	t.after(() => sql`drop function fail_commit cascade`.execute(db));
	t.mock.method(log, "error", () => {});
	return async () =>
		(await sql`select coalesce(pg_sequence_last_value('failed_commits'), 0) as count`.execute(db))
			.rows[0].count;
}

test("when a commit fails, no route or event claims success or tells anyone", async (t) => {
	const { routes, events } = await rightfulCalls();
	const failures = await failCommits(t);
	const told = t.mock.method(server.ctx.realtime, "emit");
	const attempts = [
		...events.map(({ event, payload, caller }) => [event, () => emitOnce(caller, event, payload)]),
		...routes.map(({ route, request, caller }) => [route, () => call(caller, route, request)]),
	];
	const wrong = [];
	for (const [name, attempt] of attempts) {
		const before = await failures();
		told.mock.resetCalls();
		// A download that has begun can no longer change its status, so it fails by breaking off.
		const answer = await attempt().catch((error) => error.code ?? Promise.reject(error));
		const isHonest =
			[503, "unavailable", "LIGHT_ECONNRESET"].includes(answer) && told.mock.callCount() === 0;
		if ((await failures()) > before && !isHonest) wrong.push(`${name}: ${answer}`);
	}
	assert.deepEqual(wrong, []);
	assert.ok((await failures()) > 30);
});

test("no malformed value makes a route fail", async () => {
	const { routes } = await rightfulCalls();
	const served = servedRoutes();
	const failures = new Set();
	let seed = SEED;
	for (const { route, request, caller } of routes) {
		for (const field of fieldsOf(route, served.get(shapeOf(route)) ?? {})) {
			seed += 1;
			for (const json of fc.sample(malformedJson, { seed, numRuns: RUNS_PER_FIELD })) {
				const status = await call(caller, route, request, { ...field, json });
				if (status >= 500) failures.add(`${route} ${field.name ?? "body"}=${json.slice(0, 80)}`);
			}
		}
	}
	for (const json of MALFORMED) {
		for (const form of [photoForm(json), photoForm("shop", json)])
			if ((await call(routes[0].caller, "POST /photos", { form })) !== 422)
				failures.add(`POST /photos ${json.slice(0, 80)}`);
	}
	assert.deepEqual([...failures], []);
	// This proves that the session is still valid. Had it been lost, every answer above would have
	// been a 401, and the test would have shown nothing.
	for (const caller of new Set(routes.map((row) => row.caller)))
		assert.equal(await call(caller, "GET /me"), 200);
});

test("a point with vanishingly small coordinates can be searched", async () => {
	const seeker = await server.signUp("seeker");
	assert.deepEqual((await seeker.get("/posts", { lat: 1e-320, lng: 1e-320 })).items, []);
});

test("no malformed value makes a socket event fail", async (t) => {
	for (const { event, payload: template, caller } of (await rightfulCalls()).events) {
		const socket = await caller.connect();
		t.after(() => socket.close());
		const valid = filled(template, caller);
		for (const json of MALFORMED) {
			const value = JSON.parse(json);
			const payloads = Object.keys(valid).map((name) => ({ ...valid, [name]: value }));
			for (const payload of [value, ...payloads])
				assert.match(
					await emit(socket, event, payload),
					/^(ok|invalid|not_found)$/,
					`${event} ${json.slice(0, 80)}`,
				);
		}
	}
});

test(
	"a handshake with a malformed token and language is refused",
	{ timeout: 60_000 },
	async () => {
		for (const json of MALFORMED) {
			const value = JSON.parse(json);
			const socket = io(server.url, {
				transports: ["websocket"],
				auth: { token: value, language: value },
				forceNew: true,
				reconnection: false,
			});
			const refusal = await new Promise((resolve) =>
				socket.once("connect", resolve).once("connect_error", resolve),
			);
			socket.close();
			assert.equal(refusal?.data?.code, "unauthorized", json.slice(0, 80));
		}
	},
);
