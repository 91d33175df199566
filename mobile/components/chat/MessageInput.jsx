import { useImperativeHandle, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";
import { Input } from "../ui";

/** On a phone, Return starts a new line and only the button sends, so `onEnter` goes unused. */
export default function MessageInput({ ref, onEnter, ...props }) {
	const box = useRef();
	const spare = useRef();

	useImperativeHandle(ref, () => ({
		// A Korean keyboard keeps its last syllable when the box is emptied, and would put it at the
		// start of the next message. Moving the focus to a hidden input and back clears the syllable
		// without closing the keyboard.
		startAfresh() {
			const isTyping = box.current.isFocused();
			if (isTyping) spare.current.focus();
			box.current.clear();
			if (isTyping) box.current.focus();
		},
	}));

	return (
		<>
			<Input ref={box} multiline {...props} />
			<TextInput ref={spare} aria-hidden multiline style={styles.spare} />
		</>
	);
}

const styles = StyleSheet.create({
	spare: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
