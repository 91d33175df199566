import { useEffect, useState } from "react";

/** Whether `isOn` has now been true for `ms`. */
export function useHasLasted(isOn, ms) {
	const [hasLasted, setHasLasted] = useState(false);
	useEffect(() => {
		if (!isOn) return;
		const timer = setTimeout(setHasLasted, ms, true);
		return () => {
			clearTimeout(timer);
			setHasLasted(false);
		};
	}, [isOn, ms]);
	return hasLasted;
}
