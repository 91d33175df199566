import { useWindowDimensions } from "react-native";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Panel from "./Panel";
import Stack from "./Stack";
import Text from "./Text";

/** This is the width of a bold digit, in ems, in the widest of the common system typefaces. */
const DIGIT_EMS = 0.72;

/** A figure must not break across lines, so this shrinks a long one until it fits its panel. */
function useFittedSize(figure) {
	const { size, space, type } = useTheme();
	const { width, fontScale } = useWindowDimensions();
	const room = Math.min(width, size.page) - 4 * space.lg;
	return Math.min(
		type.hero.fontSize,
		Math.floor(room / (String(figure).length * DIGIT_EMS * fontScale)),
	);
}

/** Shows a screen's key figure in large type, above smaller `cells` of `{ label, value }`. */
export default function HeroFigure({ label, value, note, cells = [] }) {
	const styles = useStyles();
	const fontSize = useFittedSize(value);
	return (
		<Panel>
			<Stack gap="xxs">
				<Text variant="caption" tone="secondary" center>
					{label}
				</Text>
				<Text testID="figure" variant="hero" style={{ fontSize }} tone="accent" center>
					{value}
				</Text>
				{note ? (
					<Text variant="caption" tone="secondary" center>
						{note}
					</Text>
				) : null}
			</Stack>
			{cells.length > 0 && (
				<View style={styles.strip}>
					<View style={styles.cells}>
						{cells.map((cell) => (
							<View key={cell.label} style={styles.cell}>
								<Text variant="tiny" tone="secondary" center>
									{cell.label}
								</Text>
								<Text variant="label" center>
									{cell.value}
								</Text>
							</View>
						))}
					</View>
				</View>
			)}
		</Panel>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	strip: {
		overflow: "hidden",
		paddingTop: space.md,
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
	},
	// The cells are pulled left, so that the strip clips the border of the first cell on each line.
	cells: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md, marginLeft: -size.hairline },
	cell: {
		flexGrow: 1,
		flexShrink: 1,
		gap: space.xxs,
		paddingHorizontal: space.xs,
		borderLeftWidth: size.hairline,
		borderLeftColor: colors.border,
	},
}));
