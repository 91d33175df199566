import Stack from "./Stack";
import Text from "./Text";

/** One line of a panel: what it is on the left, its value on the right. */
export default function LabelledValue({ label, value, hint, strong }) {
	return (
		<Stack gap="xxs">
			<Stack row align="baseline" justify="space-between">
				<Text tone="secondary">{label}</Text>
				<Text
					variant={strong ? "heading" : "label"}
					tone={strong ? "accent" : "text"}
					style={{ textAlign: "right" }}
				>
					{value}
				</Text>
			</Stack>
			{hint ? (
				<Text variant="caption" tone="muted">
					{hint}
				</Text>
			) : null}
		</Stack>
	);
}
