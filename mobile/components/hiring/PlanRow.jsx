import { useWindowDimensions } from "react-native";
import { useTheme } from "../../src/styles/theming";
import { Columns, LabelledValue, TableRow, Text } from "../ui";

/** In a column narrower than this many ems, an amount or a word would break across lines. */
const LEAST_COLUMN_EMS = 6.4;

/**
 * Shows one figure for each plan. The figures are side by side, or stacked if the text is too large
 * for that.
 */
export default function PlanRow({ label, names, cells, strong }) {
	const { space, type } = useTheme();
	const { width, fontScale } = useWindowDimensions();
	const column = (width - 4 * space.lg) / cells.length;
	const fits = (variant) => column >= LEAST_COLUMN_EMS * type[variant].fontSize * fontScale;
	const variant = ["label", "caption"].find(fits);

	return (
		<TableRow label={label}>
			{variant ? (
				<Columns>
					{cells.map((cell, index) => (
						<Text key={names[index]} variant={variant} tone={strong ? "accent" : "text"}>
							{cell}
						</Text>
					))}
				</Columns>
			) : (
				cells.map((cell, index) => (
					<LabelledValue key={names[index]} label={names[index]} value={cell} strong={strong} />
				))
			)}
		</TableRow>
	);
}
