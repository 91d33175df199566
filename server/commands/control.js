// This file gives a command its way to the database. Only one process can open the embedded
// database, so while the server is running, the command hands its task to it through a socket in
// DATA_DIR.
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";
import { buildApp } from "../app.js";
import { systemClock } from "../platform/clock.js";
import { openDatabase } from "../platform/database/connect.js";
import { FolderInUse } from "../platform/database/embedded.js";
import { createLog } from "../platform/log.js";
import { OperatorError } from "../platform/operatorError.js";
import { TASKS } from "./tasks.js";

// This path is relative to DATA_DIR, because a socket's path cannot be longer than about 100 bytes.
const FOLDER = "control";
const SOCKET = `${FOLDER}/socket`;

const lineOf = (message) => `${JSON.stringify(message)}\n`;

/**
 * Runs a command's task. The reply is any number of `{ progress }` lines, and then one line of
 * `{ result }` or `{ failure }`.
 */
async function answer(ctx, connection) {
	// If the command has been killed, writing to it fails, and its task is then stopped.
	const abandoned = new AbortController();
	connection.once("close", () => abandoned.abort());
	const onProgress = (progress) =>
		connection.writableNeedDrain || connection.write(lineOf({ progress }));
	// Without this option, reading the request to its end would close the connection before the reply
	// is sent.
	const { task, input } = await json(connection.iterator({ destroyOnReturn: false }));
	try {
		return {
			result: await TASKS[task](ctx, input, {
				onProgress,
				signal: abandoned.signal,
				isServing: true,
			}),
		};
	} catch (error) {
		return { failure: error instanceof OperatorError ? error.message : error.stack };
	}
}

/**
 * Listens for tasks from commands that are run by the same system user. The caller must hold the
 * data folder's lock.
 */
export async function listenForTasks(ctx) {
	process.chdir(ctx.settings.dataDir);
	fs.mkdirSync(FOLDER, { recursive: true });
	fs.chmodSync(FOLDER, 0o700);
	fs.rmSync(SOCKET, { force: true });
	const server = net.createServer({ allowHalfOpen: true }, (connection) => {
		connection.on("error", (err) => ctx.log.warn({ err }, "control socket"));
		answer(ctx, connection).then(
			(reply) => connection.end(lineOf(reply)),
			(error) => connection.destroy(error),
		);
	});
	await once(server.listen(SOCKET), "listening");
	return () => once(server.close(), "close");
}

async function readReply(connection, onProgress) {
	for await (const line of createInterface({ input: connection })) {
		const { progress, ...reply } = JSON.parse(line);
		if (progress === undefined) return reply;
		onProgress(progress);
	}
	throw new Error("The server stopped before it answered.");
}

async function askServer(settings, task, input, onProgress) {
	process.chdir(settings.dataDir);
	const connection = net.connect(SOCKET).end(JSON.stringify({ task, input }));
	const { result, failure } = await readReply(connection, onProgress).catch(() => ({
		failure: `Another process is using ${settings.dataDir} and did not answer. Try again shortly.`,
	}));
	if (failure) throw new OperatorError(failure);
	return result;
}

/**
 * Runs `work` with a context. The whole app is built, though it never listens, so that a task's
 * events reach other nodes.
 */
export async function withContext(settings, { create }, work) {
	const log = createLog("error");
	const database = await openDatabase(settings, log, { create });
	const { app, ctx } = await buildApp({ settings, database, log, clock: systemClock });
	try {
		await app.ready();
		return await work(ctx);
	} finally {
		await app.close();
		await database.close();
	}
}

/** Runs one of tasks.js's `TASKS`, whether or not the server is running, and gives its result. */
export function runOnDatabase(settings, task, input, onProgress) {
	return withContext(settings, { create: false }, (ctx) =>
		TASKS[task](ctx, input, { onProgress }),
	).catch((error) => {
		if (error instanceof FolderInUse) return askServer(settings, task, input, onProgress);
		throw error;
	});
}
