import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Text from "./Text";

/** A small icon and its text, for the body of a card. `strong` marks the key figure. */
export default function Fact({ icon, strong, children }) {
	const styles = useStyles();
	const variant = strong ? "label" : "caption";
	const tone = strong ? "accent" : "secondary";
	return (
		<View style={styles.fact}>
			<Icon name={icon} size="xs" tone={tone} beside={variant} />
			<Text variant={variant} tone={tone}>
				{children}
			</Text>
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	fact: { flexDirection: "row", alignItems: "flex-start", gap: space.xs, maxWidth: "100%" },
}));
