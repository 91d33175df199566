import { View } from "react-native";
import { useTheme } from "../../src/styles/theming";

/** Children in a column, or with `row` in a line, a step of the spacing scale apart. */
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
	const { space } = useTheme();
	const layout = {
		flexDirection: row ? "row" : "column",
		flexWrap: wrap ? "wrap" : "nowrap",
		gap: space[gap],
		alignItems: align,
		justifyContent: justify,
		...(grow && { flex: 1, minWidth: 0 }),
	};
	return <View style={[layout, style]} {...props} />;
}
