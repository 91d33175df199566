import { useEffect, useState } from "react";

/** Whether the keyboard is still putting a syllable together in the `input` ref's box. */
export function useIsComposing(input) {
	const [isComposing, setComposing] = useState(false);
	useEffect(() => {
		const listening = new AbortController();
		const { signal } = listening;
		input.current.addEventListener("compositionstart", () => setComposing(true), { signal });
		input.current.addEventListener("compositionend", () => setComposing(false), { signal });
		return () => listening.abort();
	}, [input]);
	return isComposing;
}
