import proxyAddress from "@fastify/proxy-addr";
import { check } from "@local-part-time-job/domain";
import { Server } from "socket.io";
import { WebSocketServer } from "ws";
import { describeFailure, languageOf } from "./refusals.js";
import { joinNodes } from "./relay.js";
import { bearerToken, endedAmong, identify } from "./sessions.js";

const MAX_FRAME_BYTES = 16 * 1024;
const HANDSHAKE_MS = 20_000;

/**
 * Takes only one frame from each socket in a turn of the event loop, so that a client that floods
 * the server cannot get ahead of the others.
 */
class FairSockets extends WebSocketServer {
	constructor(options) {
		super({ ...options, allowSynchronousEvents: false });
	}
}

const userRoom = (userId) => `user:${userId}`;
const sessionRoom = (session) => `session:${session}`;

/** Sends an event to every socket of some users, once the present transaction has committed. */
export function emitTo(ctx, userIds, event, payload) {
	ctx.afterCommit(() => ctx.realtime?.emit(userIds, event, payload));
}

/**
 * Does the same as `emitTo` for `[[userId, payload], …]`. Other nodes get a single message, however
 * many users there are.
 */
export function emitEach(ctx, event, payloads) {
	ctx.afterCommit(() => ctx.realtime?.emitEach(event, payloads));
}

/** Runs Socket.IO on the HTTP server's port, with the same sessions and refusals as the routes. */
export function createRealtime(httpServer, ctx, database) {
	let isClosing = false;
	const io = new Server(httpServer, {
		transports: ["websocket"],
		wsEngine: FairSockets,
		serveClient: false,
		maxHttpBufferSize: MAX_FRAME_BYTES,
		connectTimeout: HANDSHAKE_MS,
		allowRequest: (request, answer) => answer(null, !isClosing),
	});
	const events = new Map();
	const underWay = new Set();

	/**
	 * Runs after this node may have missed events from the others, any of which could have been a
	 * message or a sign-out.
	 */
	async function recoverFromGap() {
		const sockets = [...io.of("/").sockets.values()];
		if (sockets.length === 0) return;
		try {
			const ended = await endedAmong(
				ctx,
				sockets.map(({ data }) => data.user.session),
			);
			if (ended.length > 0) io.local.in(ended.map(sessionRoom)).disconnectSockets(true);
			io.local.emit("sync:needed", {});
		} catch {
			// If the sessions cannot be checked now, every socket is closed, and is checked when it
			// reconnects.
			for (const socket of sockets) socket.conn.close();
		}
	}
	const leaveNodes =
		database.shared && joinNodes(io, { pool: database.pool, log: ctx.log, onGap: recoverFromGap });

	function emitEachHere(event, payloads) {
		// Socket.IO encodes a payload even for an empty room, and most of an audience is not connected.
		const { rooms } = io.of("/").adapter;
		for (const [userId, payload] of payloads)
			if (rooms.has(userRoom(userId))) io.local.to(userRoom(userId)).emit(event, payload);
	}
	io.on("each", (event, json) => emitEachHere(event, JSON.parse(json)));

	const failureFor = ({ handshake }, error) =>
		describeFailure(
			error,
			languageOf(handshake.auth.language ?? handshake.headers["accept-language"]),
			ctx.log,
		).error;

	const isProxy = proxyAddress.compile(ctx.settings.trustedProxy || []);

	io.use(async (socket, next) => {
		const { headers, auth } = socket.handshake;
		try {
			const token = bearerToken(headers.authorization) ?? auth.token;
			const user = await identify(ctx, token, proxyAddress(socket.request, isProxy));
			ctx.limits.spend("read", { userId: user.id });
			socket.data.user = user;
			// A connection that closed during the check is not counted. No later event would release it,
			// so it would count against the account's sockets for ever.
			if (socket.conn.readyState === "open") {
				const release = ctx.limits.hold("sockets", user.id);
				socket.once("disconnect", release);
			}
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
		const caller = { userId: user.id };
		for (const [event, { cost, schema, handle }] of events) {
			socket.on(event, (...sent) => {
				// The event is left unacknowledged, so the client sends it again to another node.
				if (isClosing) return;
				const acknowledge = typeof sent.at(-1) === "function" ? sent.pop() : () => {};
				const refuse = (error) => acknowledge({ ok: false, error: failureFor(socket, error) });
				try {
					ctx.limits.spend(cost, caller);
				} catch (refusal) {
					return refuse(refusal);
				}
				const handled = turn
					.then(() => ctx.limits.inTurn(cost, caller, () => handle(user, check(schema, sent[0]))))
					.then((result) => acknowledge({ ok: true, ...result }), refuse)
					.finally(() => underWay.delete(handled));
				underWay.add(handled);
				turn = handled;
			});
		}
	});

	return {
		events,

		/**
		 * Adds the handler of a client's event. Whatever `handle(user, payload)` returns is merged into
		 * the `{ ok: true }` that acknowledges it.
		 */
		on: (event, { cost, schema }, handle) => events.set(event, { cost, schema, handle }),

		emit(userIds, event, payload) {
			// With no room named, Socket.IO would send to everyone.
			if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
		},

		emitEach(event, payloads) {
			emitEachHere(event, payloads);
			// The adapter packs one string far faster than hundreds of objects.
			if (database.shared && payloads.length > 0)
				io.serverSideEmit("each", event, JSON.stringify(payloads));
		},

		disconnectSessions(sessions) {
			if (sessions.length > 0) io.in(sessions.map(sessionRoom)).disconnectSockets(true);
		},

		/**
		 * Finishes the events that are under way, and then closes the connections with no disconnect
		 * message. Clients then reconnect by themselves, perhaps to another node.
		 */
		async close() {
			isClosing = true;
			await Promise.all(underWay);
			io.engine.close();
			if (leaveNodes) await leaveNodes();
		},
	};
}
