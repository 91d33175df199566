import { useState } from "react";
import { useTheme } from "../../src/styles/theming";
import { Icon, LabelledValue, Stack, Tappable, Text } from "../ui";

/** Shows one item of a cost. Tapping it reveals the explanation in `why`. */
export default function CostLine({ label, value, why, hue, muted }) {
	const { space } = useTheme();
	const [isOpen, setOpen] = useState(false);
	return (
		<Tappable
			label={value ? `${label}, ${value}` : label}
			aria-expanded={isOpen}
			accessibilityHint={why}
			onPress={() => setOpen(!isOpen)}
			style={{ justifyContent: "center", gap: space.xs, paddingVertical: space.sm }}
		>
			<Stack row gap="sm">
				<Icon
					name={muted ? "ellipse-outline" : "ellipse"}
					size="xs"
					hue={muted ? undefined : hue}
				/>
				<Stack grow>
					<LabelledValue label={label} value={value} minor={muted} />
				</Stack>
				<Icon name={isOpen ? "chevron-up" : "chevron-down"} size="sm" />
			</Stack>
			{isOpen && (
				<Text variant="caption" tone="secondary">
					{why}
				</Text>
			)}
		</Tappable>
	);
}
