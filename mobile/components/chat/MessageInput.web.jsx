import { useImperativeHandle, useRef } from "react";
import { Input } from "../ui";

/** In a browser, Enter sends and Shift+Enter starts a new line. */
export default function MessageInput({ ref, onEnter, style, ...props }) {
	const box = useRef();
	useImperativeHandle(ref, () => ({ startAfresh: () => box.current.focus() }));

	function sendOnEnter(event) {
		const { key, shiftKey, isComposing } = event.nativeEvent;
		if (key !== "Enter" || shiftKey) return;
		event.preventDefault();
		// If the message were sent now, the syllable being composed would appear in the emptied box.
		if (isComposing)
			box.current.addEventListener("compositionend", () => setTimeout(onEnter), { once: true });
		else onEnter();
	}

	return (
		<Input
			ref={box}
			multiline
			rows={1}
			onKeyPress={sendOnEnter}
			style={[style, { fieldSizing: "content" }]}
			{...props}
		/>
	);
}
