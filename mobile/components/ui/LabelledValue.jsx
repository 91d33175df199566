import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Text from "./Text";

/** Shows a label on the left and its value on the right, or beneath it when both do not fit. */
export default function LabelledValue({ label, value, hint, strong, minor }) {
	const styles = useStyles();
	const quiet = minor && { variant: "caption", tone: "secondary" };
	return (
		<View style={styles.line}>
			<Text tone="secondary" {...quiet}>
				{label}
			</Text>
			<Text
				variant={strong ? "heading" : "label"}
				tone={strong ? "accent" : "text"}
				{...quiet}
				style={styles.value}
			>
				{value}
			</Text>
			{hint ? (
				<Text variant="caption" tone="muted" style={styles.hint}>
					{hint}
				</Text>
			) : null}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.md },
	value: { flexGrow: 1, textAlign: "right" },
	hint: { width: "100%", marginTop: space.xxs },
}));
