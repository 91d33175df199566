import { makeStyles } from "../../src/styles/theming";
import { Pressable } from "./host";

/**
 * Anything that can be tapped: it has a role, is large enough for a thumb and dims when pressed.
 * `onPress` gets no event, so a handler that takes an argument can be passed as it is.
 */
export default function Tappable({ role = "button", label, onPress, disabled, style, ...props }) {
	const styles = useStyles();
	const look = ({ pressed }) => [
		styles.target,
		style,
		pressed && styles.pressed,
		disabled && styles.disabled,
	];
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={look}
			{...props}
		/>
	);
}

const useStyles = makeStyles(({ opacity, size }) => ({
	target: { minHeight: size.touch, minWidth: size.touch },
	pressed: { opacity: opacity.pressed },
	disabled: { opacity: opacity.disabled },
}));
