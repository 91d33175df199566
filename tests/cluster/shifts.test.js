// These tests run shifts on two real servers that share one PostgreSQL.
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, formatKorean, HOUR_MS, koreanDate } from "@local-part-time-job/domain";
import { apiClient, signUp } from "../support/apiClient.js";
import { until } from "../support/chat.js";
import { postgres, startNode } from "../support/nodes.js";
import { queryOnce } from "../support/postgresCluster.js";
import { hiredScene } from "../support/shiftScene.js";

const timeout = 120_000;

const startNodes = () => Promise.all([1, 2].map(() => startNode({ LOG_LEVEL: "debug" })));

const query = (text) => queryOnce(postgres.url, text);
const sceneOn = ({ url }, fields) =>
	hiredScene({ signUp: (...user) => signUp(url, ...user) }, fields);

let nodes;

test("each reminder is sent once, across two nodes and their restart", { timeout }, async (t) => {
	nodes = await startNodes();
	const startDate = addDays(koreanDate(Date.now()), 3);
	await sceneOn(nodes[0], { startDate });
	const makeDue = (condition) =>
		query(`update shifts set ask_at = '2000-01-01', warn_at = '2000-01-01' where ${condition}`);
	const allSent = () =>
		until(
			async () => (await query("select from shifts where warn_at < '2001-01-01'")).length === 0,
			t.signal,
		);

	await makeDue(`date < '${addDays(startDate, 20)}'`);
	await allSent();
	await makeDue("warn_at is not null");
	await Promise.all(nodes.map((node) => node.stop("SIGKILL")));
	nodes = await startNodes();
	await allSent();

	const [{ shifts }] = await query("select count(*)::int as shifts from shifts");
	assert.deepEqual(
		await query(`select kind, count(*)::int as sent, count(distinct subject_id)::int as shifts
			from notices where kind like 'shift%' group by kind order by kind`),
		["shift_to_confirm", "shift_unconfirmed"].map((kind) => ({ kind, sent: shifts, shifts })),
	);
});

test("racing clock-ins make one, and no table or log holds the position", { timeout }, async () => {
	const start = Date.now() + HOUR_MS / 2;
	const [startTime, endTime] = [start, start + HOUR_MS].map((at) => formatKorean(at, "HH:mm"));
	const scene = await sceneOn(nodes[0], { startDate: koreanDate(start), startTime, endTime });
	const [{ id }] = await scene.shifts();
	// The shop is on a quarter-degree grid, so these digits occur nowhere else.
	const nudge = (degrees, by) => degrees + Math.sign(degrees || 1) * by;
	const near = {
		lat: nudge(scene.place.lat, 0.000731937),
		lng: nudge(scene.place.lng, 0.000731937),
	};
	const far = { ...near, lat: nudge(near.lat, 0.01) };
	const clockIn = ({ url }, point) =>
		apiClient(url, scene.worker.token).send("POST", `/shifts/${id}/clock-in`, point);

	assert.equal((await clockIn(nodes[0], far)).status, 422);
	const answers = await Promise.all(nodes.map((node) => clockIn(node, near)));
	assert.deepEqual(
		answers.map(({ body }) => body.history.length),
		[1, 1],
	);

	await Promise.all(nodes.map((node) => node.stop()));
	const kept = [nodes.flatMap((node) => node.output).join("\n")];
	assert.match(kept[0], /clock-in/);
	for (const { name } of await query(
		"select tablename as name from pg_tables where schemaname = 'public'",
	))
		kept.push(JSON.stringify(await query(`select stored::text from ${name} stored`)));
	assert.match(kept.join(), /clocked_in/);
	assert.doesNotMatch(kept.join(), /\.\d\d07319/);
});
