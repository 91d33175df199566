import { commonRefusals } from "../refusals.js";
import { bearerToken, createRecentUsers, identify } from "../sessions.js";

const callerOf = ({ user, ip }) => (user ? { userId: user.id } : { address: ip });

/**
 * Queues a request behind its caller's other requests (see limits.js). Its turn ends as soon as the
 * answer is ready, because sending the answer goes at the client's pace, which may be slow.
 */
const inTurn = (ctx, cost, handler) => async (request, reply) => {
	let answer;
	await ctx.limits.inTurn(cost, callerOf(request), () => {
		const answered = new Promise((resolve) => (request.endTurn = resolve));
		answer = handler(request, reply);
		return Promise.race([answer, answered]);
	});
	return answer;
};

/**
 * Every API route needs a session, which becomes `request.user`, unless its `config` says
 * `public: true`. With `guests: true` the session may be left out, but a bad one is refused. With
 * `role`, the account must hold that role. A route's `cost` sets its rate limit (see limits.js),
 * and is recorded in `costs` by method and path.
 *
 * With `confirmsSession: true`, the route's own query checks that the session has not ended (see
 * `ifSignedIn`). A user who was seen lately then needs no query here, and comes without `roles`.
 */
export function guardRoutes(api, ctx, costs) {
	api.decorateRequest("user", null);

	api.addHook("onRoute", (route) => {
		const { cost, handler } = route;
		if (route.method !== "HEAD") costs.set(`${route.method} ${route.url}`, cost);
		route.config = { ...route.config, cost };
		route.handler = Object.assign(inTurn(ctx, cost, handler), handler);
	});

	api.decorateRequest("endTurn", null);
	api.addHook("onSend", (request, reply, payload, done) => {
		request.endTurn?.();
		done();
	});

	const recentUsers = createRecentUsers(ctx.clock);
	// A refused request may not have confirmed its session. Without this, an ended session could go on
	// using up its account's rate limit.
	api.addHook("onError", (request, reply, error, done) => {
		if (request.user) recentUsers.forget(request.user);
		done();
	});

	api.addHook("onRequest", async (request, reply) => {
		const { public: isPublic, guests, confirmsSession, role, cost } = request.routeOptions.config;
		const { authorization } = request.headers;
		if (!isPublic && !(guests && authorization === undefined)) {
			const token = bearerToken(authorization);
			if (confirmsSession) request.user = recentUsers.recall(token);
			if (!request.user) {
				request.user = await identify(ctx, token, request.ip);
				recentUsers.remember(request.user);
			}
		}
		ctx.limits.spend(cost, callerOf(request));
		if (role && !request.user.roles.includes(role)) throw commonRefusals.role_required(role);
		if (cost === "upload") reply.raw.once("close", ctx.limits.hold("uploads", request.user.id));
	});
}
