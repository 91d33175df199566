import { makeStyles } from "../../src/styles/theming";
import { Text, View } from "../ui";

/** Sets apart text that a user wrote, such as a seeker's note or the message of an offer. */
export default function Quote({ text }) {
	const styles = useStyles();
	if (!text) return null;
	return (
		<View style={styles.quote}>
			<Text>{text}</Text>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	quote: {
		padding: space.md,
		borderRadius: radius.md,
		borderLeftWidth: size.strip,
		borderLeftColor: colors.accent,
		backgroundColor: colors.raised,
	},
}));
