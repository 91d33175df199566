import { check } from "@local-part-time-job/domain";
import { createAdapter } from "@socket.io/postgres-adapter";
import { Server } from "socket.io";
import { commonRefusals, describeFailure, languageOf } from "./refusals.js";
import { authenticate, bearerToken } from "./sessions.js";

const MAX_FRAME_BYTES = 16 * 1024;
const MAX_WAITING_EVENTS = 500;

const userRoom = (userId) => `user:${userId}`;
const sessionRoom = (session) => `session:${session}`;

/** Sends an event to every socket of some users, once the present transaction has committed. */
export function emitTo(ctx, userIds, event, payload) {
	ctx.afterCommit(() => ctx.realtime?.emit(userIds, event, payload));
}

/** Socket.IO on the HTTP server's port, with the same sessions and refusals as the routes. */
export function createRealtime(httpServer, ctx, database) {
	const io = new Server(httpServer, {
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_FRAME_BYTES,
	});
	if (database.shared) {
		io.adapter(
			createAdapter(database.pool, {
				errorHandler: (err) => ctx.log.warn({ err }, "socket adapter"),
			}),
		);
	}
	const events = new Map();

	const failureFor = ({ handshake }, error) =>
		describeFailure(
			error,
			languageOf(handshake.auth.language ?? handshake.headers["accept-language"]),
			ctx.log,
		).error;

	io.use(async (socket, next) => {
		const { headers, auth } = socket.handshake;
		try {
			socket.data.user = await authenticate(ctx, bearerToken(headers.authorization) ?? auth.token);
			next();
		} catch (error) {
			const failure = failureFor(socket, error);
			next(Object.assign(new Error(failure.message), { data: failure }));
		}
	});

	io.on("connection", (socket) => {
		const { user } = socket.data;
		socket.join([userRoom(user.id), sessionRoom(user.session)]);

		// A socket's events are handled one at a time, so they take effect in the order sent.
		let turn = Promise.resolve();
		let waiting = 0;
		for (const [event, { schema, handle }] of events) {
			socket.on(event, (...sent) => {
				const acknowledge = typeof sent.at(-1) === "function" ? sent.pop() : () => {};
				const refuse = (error) => acknowledge({ ok: false, error: failureFor(socket, error) });
				if (ctx.settings.rateLimits && waiting >= MAX_WAITING_EVENTS)
					return refuse(commonRefusals.rate_limited());
				waiting += 1;
				turn = turn
					.then(() => handle(user, check(schema, sent[0])))
					.then((result) => acknowledge({ ok: true, ...result }), refuse)
					.finally(() => (waiting -= 1));
			});
		}
	});

	return {
		events,

		/** Handles a client's event. What `handle(user, payload)` returns joins `{ ok: true }`. */
		on: (event, schema, handle) => events.set(event, { schema, handle }),

		emit(userIds, event, payload) {
			// With no room named, Socket.IO would send to everyone.
			if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
		},

		disconnectSessions(sessions) {
			if (sessions.length > 0) io.in(sessions.map(sessionRoom)).disconnectSockets(true);
		},

		/** Drops the transports without a goodbye, which tells clients to reconnect elsewhere. */
		async close() {
			io.engine.close();
			await io.of("/").adapter.close();
		},
	};
}
