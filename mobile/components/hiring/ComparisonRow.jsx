import { useWindowDimensions } from "react-native";
import { useTheme } from "../../src/styles/theming";
import { LabelledValue, Stack, Text } from "../ui";

/** A column narrower than this many letters would break a sum or a word. */
const LEAST_COLUMN_EMS = 6;

/** One figure of each plan, side by side, or one under another where the text is too large for that. */
export default function ComparisonRow({ label, names, cells, strong }) {
	const { space, type } = useTheme();
	const { width, fontScale } = useWindowDimensions();
	const column = (width - 4 * space.lg) / cells.length;
	const fits = (variant) => column >= LEAST_COLUMN_EMS * type[variant].fontSize * fontScale;
	const variant = ["label", "caption"].find(fits);

	return (
		<Stack gap="xxs">
			<Text variant="caption" tone="secondary">
				{label}
			</Text>
			{variant ? (
				<Stack row gap="xs" align="flex-start">
					{cells.map((cell, index) => (
						<Text
							key={names[index]}
							grow
							center
							variant={variant}
							tone={strong ? "accent" : "text"}
						>
							{cell}
						</Text>
					))}
				</Stack>
			) : (
				cells.map((cell, index) => (
					<LabelledValue key={names[index]} label={names[index]} value={cell} strong={strong} />
				))
			)}
		</Stack>
	);
}
