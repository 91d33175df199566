import { memo, useCallback, useLayoutEffect, useRef } from "react";

/**
 * Like `memo`, for a control whose `onPress` is a new function each time its parent is drawn. The
 * control is redrawn only when it would look different, and a tap calls the newest `onPress`.
 */
export function memoControl(Control) {
	const Memoised = memo(Control);
	return function SteadyControl({ onPress, ...props }) {
		const newest = useRef(onPress);
		useLayoutEffect(() => {
			newest.current = onPress;
		});
		const press = useCallback(() => newest.current(), []);
		return <Memoised {...props} onPress={press} />;
	};
}
