import { Fragment } from "react";
import { useWindowDimensions } from "react-native";
import { useTheme } from "../../src/styles/theming";
import { Columns, LabelledValue, TableRow, Text } from "../ui";

/** In a column narrower than this many ems, an amount or a word would break across lines. */
const LEAST_COLUMN_EMS = 6.4;

/**
 * Shows one figure for each of the things that are compared, side by side. If the text is too large
 * for that, they go one beneath another, after their `names`. `best` is `{ index, label }`, and
 * marks one cell.
 */
export default function CompareRow({ label, names, cells, strong, best }) {
	const { space, type } = useTheme();
	const { width, fontScale } = useWindowDimensions();
	const column = (width - 4 * space.lg) / cells.length;
	const fits = (variant) => column >= LEAST_COLUMN_EMS * type[variant].fontSize * fontScale;
	const variant = ["label", "caption"].find(fits);
	const markOf = (index) => (index === best?.index ? best.label : undefined);

	return (
		<TableRow label={label}>
			{variant ? (
				<Columns>
					{cells.map((cell, index) => (
						<Fragment key={names[index]}>
							<Text
								variant={variant}
								tone={strong ? "accent" : "text"}
								hue={markOf(index) && "green"}
							>
								{cell}
							</Text>
							{markOf(index) && (
								<Text variant="tiny" hue="green">
									{best.label}
								</Text>
							)}
						</Fragment>
					))}
				</Columns>
			) : (
				cells.map((cell, index) => (
					<LabelledValue
						key={names[index]}
						label={[names[index], markOf(index)].filter(Boolean).join(" · ")}
						value={cell}
						strong={strong}
					/>
				))
			)}
		</TableRow>
	);
}
