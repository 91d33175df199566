import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Row from "./Row";

/** The whole row acts as the switch, so tapping the label also toggles it. */
export default function SwitchRow({ value, onChange, ...props }) {
	const styles = useStyles();
	const toggle = (
		<View style={[styles.track, value && styles.trackOn]}>
			<View style={[styles.thumb, value && styles.thumbOn]} />
		</View>
	);
	return (
		<Row
			role="switch"
			aria-checked={Boolean(value)}
			onPress={() => onChange(!value)}
			end={toggle}
			{...props}
		/>
	);
}

const useStyles = makeStyles(({ colors, gradients, radius, size }) => ({
	track: {
		width: size.control,
		padding: size.strip,
		alignItems: "flex-start",
		borderRadius: radius.full,
		borderWidth: size.hairline,
		borderColor: colors.outline,
		backgroundColor: colors.raised,
	},
	trackOn: {
		alignItems: "flex-end",
		borderColor: gradients.accent[0],
		backgroundColor: gradients.accent[0],
	},
	thumb: {
		width: size.count,
		height: size.count,
		borderRadius: radius.full,
		backgroundColor: colors.outline,
	},
	thumbOn: { backgroundColor: colors.onAccent },
}));
