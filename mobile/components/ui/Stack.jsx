import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";

/** Lays its children out in a column, or with `row` in a line. `gap` names a spacing step. */
export default function Stack({
	row,
	gap = "md",
	wrap,
	grow,
	align = row ? "center" : "stretch",
	justify,
	style,
	...props
}) {
	const styles = useStyles(row, gap, wrap, grow, align, justify);
	return <View style={[styles.stack, style]} {...props} />;
}

const useStyles = makeStyles(({ space }, row, gap, wrap, grow, align, justify) => ({
	stack: {
		flexDirection: row ? "row" : "column",
		flexWrap: wrap ? "wrap" : "nowrap",
		gap: space[gap],
		alignItems: align,
		justifyContent: justify,
		...(grow && { flex: 1, minWidth: 0 }),
	},
}));
