import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

/** A small icon and its text, for the body of a card. `strong` marks the key figure. */
export default function Fact({ icon, strong, children }) {
	const tone = strong ? "accent" : "secondary";
	return (
		<Stack row gap="xs" style={{ maxWidth: "100%" }}>
			<Icon name={icon} size="xs" tone={tone} />
			<Text variant={strong ? "label" : "caption"} tone={tone}>
				{children}
			</Text>
		</Stack>
	);
}
