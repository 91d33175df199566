import { MAP_LABEL } from "../../src/styles/themes";
import { makeStyles } from "../../src/styles/theming";
import { roundLength } from "../../utils/geometry/mercator";
import { formatLength } from "../../utils/text/placeText";
import { Text, View } from "../ui";

const LONGEST_PIXELS = 90;

export default function ScaleBar({ view }) {
	const styles = useStyles();
	const metres = roundLength(LONGEST_PIXELS * view.metresPerPixel);
	return (
		<View style={styles.scale}>
			<Text testID="map scale" tone="secondary" allowFontScaling={false} style={MAP_LABEL}>
				{formatLength(metres)}
			</Text>
			<View style={[styles.bar, { width: metres / view.metresPerPixel }]} />
		</View>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	scale: { position: "absolute", left: space.md, bottom: space.lg },
	bar: {
		height: size.dot,
		borderWidth: size.hairline,
		borderTopWidth: 0,
		borderColor: colors.secondary,
	},
}));
