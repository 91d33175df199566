import { Modal } from "react-native";

/** Wraps dialogs that replace one another. It does nothing here, since only iOS needs it. */
export const SharedWindow = ({ children }) => children;

/**
 * Lifts a dialog above the screen, and `overlay` above that. `onClose` answers Android's Back and
 * a browser's Escape.
 */
export default function DialogWindow({ label, onClose, overlay, children }) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			aria-label={label}
			onRequestClose={onClose}
		>
			{children}
			{overlay}
		</Modal>
	);
}
