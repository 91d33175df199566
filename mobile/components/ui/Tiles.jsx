import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/**
 * Lets the user choose exactly one of `options` from a grid. An option is `{ value, label, hint? }`
 * with an `icon`, or with a `preview` of what choosing it does.
 */
export default function Tiles({ label, options, value, onChange, columns = 2 }) {
	const styles = useStyles();
	// Each tile starts just too wide for an extra one to fit in the row, and then grows to fill it.
	const flexBasis = `${100 / (columns + 1)}%`;
	return (
		<View role="radiogroup" aria-label={label} style={styles.grid}>
			{options.map((option) => {
				const isChosen = option.value === value;
				const hue = isChosen ? "amber" : undefined;
				return (
					<Tappable
						key={option.value}
						role="radio"
						label={option.label}
						aria-checked={isChosen}
						onPress={() => onChange(option.value)}
						style={[styles.tile, { flexBasis }, isChosen && styles.chosen]}
					>
						{option.preview ?? (
							<Icon name={option.icon} size={option.hint ? "xl" : "lg"} hue={hue} />
						)}
						<Text variant={option.hint ? "heading" : "caption"} hue={hue} center>
							{option.label}
						</Text>
						{option.hint ? (
							<Text variant="caption" tone="secondary" center>
								{option.hint}
							</Text>
						) : null}
					</Tappable>
				);
			})}
		</View>
	);
}

const useStyles = makeStyles(({ colors, hues, radius, size, space }) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	tile: {
		flexGrow: 1,
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.xs,
		paddingVertical: space.md,
		borderRadius: radius.lg,
		borderWidth: 2 * size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.raised,
	},
	chosen: { borderColor: hues.amber.solid, backgroundColor: hues.amber.tint },
}));
