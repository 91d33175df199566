/**
 * Overrides the stack's router. Given the `id` of a screen that is already lower in the stack,
 * React Navigation moves that screen to the top, and the native stack then leaves dead or blank
 * screens (react-native-screens#2575). This opens a second copy instead, so Back also retraces the
 * user's steps. Navigating with `pop` still returns to the first copy.
 */
export const neverReordering = (router) => ({
	getStateForAction(state, action, options) {
		const { type, payload } = action;
		const top = state.routes[state.index];
		const isOnTop = top.name === payload?.name && top.params?.id === payload.params?.id;
		const opensNew = type === "PUSH" || (type === "NAVIGATE" && !payload.pop && !isOnTop);
		return opensNew
			? router.getStateForAction(
					state,
					{ ...action, type: "PUSH" },
					{ ...options, routeGetIdList: {} },
				)
			: router.getStateForAction(state, action, options);
	},
});
