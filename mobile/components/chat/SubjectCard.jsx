import { useKeyboardState } from "react-native-keyboard-controller";
import PinnedJob from "./PinnedJob";

/** What the chat is about. It gives its room to the messages while the keyboard is up. */
export default function SubjectCard({ thread }) {
	const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
	if (isTyping || thread.contextType === "premises") return null;
	return <PinnedJob thread={thread} />;
}
