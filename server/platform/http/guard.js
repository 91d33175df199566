import { commonRefusals } from "../refusals.js";
import { authenticate, bearerToken } from "../sessions.js";

/**
 * Every API route needs a session, which becomes `request.user`, unless its `config` says
 * `public: true`. With `role` in its config, the account must hold that role.
 */
export function guardRoutes(api, ctx) {
	api.decorateRequest("user", null);
	api.addHook("onRequest", async (request) => {
		const { public: isPublic, role } = request.routeOptions.config;
		if (isPublic) return;
		request.user = await authenticate(ctx, bearerToken(request.headers.authorization));
		if (role && !request.user.roles.includes(role)) throw commonRefusals.role_required(role);
	});
}
