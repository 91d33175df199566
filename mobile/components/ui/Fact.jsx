import { View } from "react-native";
import { useTheme } from "../../src/styles/theming";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

/** A small icon and its text, for the body of a card. `strong` marks the key figure. */
export default function Fact({ icon, strong, children }) {
	const { type } = useTheme();
	const variant = strong ? "label" : "caption";
	const tone = strong ? "accent" : "secondary";
	return (
		<Stack row gap="xs" align="flex-start" style={{ maxWidth: "100%" }}>
			<View style={{ height: type[variant].lineHeight, justifyContent: "center" }}>
				<Icon name={icon} size="xs" tone={tone} />
			</View>
			<Text variant={variant} tone={tone}>
				{children}
			</Text>
		</Stack>
	);
}
