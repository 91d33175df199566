import Stack from "./Stack";
import Text from "./Text";

/** One line of a panel: what it is on the left, its value on the right, or beneath if both are long. */
export default function LabelledValue({ label, value, hint, strong, minor }) {
	const quiet = minor && { variant: "caption", tone: "secondary" };
	return (
		<Stack gap="xxs">
			<Stack row wrap align="baseline" style={{ rowGap: 0 }}>
				<Text tone="secondary" {...quiet}>
					{label}
				</Text>
				<Text
					variant={strong ? "heading" : "label"}
					tone={strong ? "accent" : "text"}
					{...quiet}
					style={{ flexGrow: 1, textAlign: "right" }}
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
