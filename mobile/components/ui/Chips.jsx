import { ScrollView } from "react-native";
import { makeStyles } from "../../src/styles/theming";
import { toggled } from "../../utils/toggled";
import Chip from "./Chip";
import { View } from "./host";

/**
 * Lets the user choose several `options`, and takes a list as its `value`. With `single` the user
 * chooses one option or none. The chips wrap, or with `scroll` stay on one line that scrolls.
 */
export default function Chips({ label, options, value, onChange, single, scroll }) {
	const styles = useStyles();
	const chips = (
		<View
			role={single ? "radiogroup" : "group"}
			aria-label={label}
			style={[styles.chips, !scroll && styles.wrapped]}
		>
			{options.map(({ value: option, ...look }) => (
				<Chip
					key={option}
					{...look}
					role={single ? "radio" : "checkbox"}
					chosen={single ? value === option : value.includes(option)}
					onPress={() =>
						onChange(single ? (value === option ? null : option) : toggled(value, option))
					}
				/>
			))}
		</View>
	);
	if (!scroll) return chips;
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.bleed}
			contentContainerStyle={styles.inset}
		>
			{chips}
		</ScrollView>
	);
}

const useStyles = makeStyles(({ space }) => ({
	chips: { flexDirection: "row", columnGap: space.sm },
	wrapped: { flexWrap: "wrap" },
	bleed: { flexGrow: 0, marginHorizontal: -space.lg },
	inset: { paddingHorizontal: space.lg },
}));
