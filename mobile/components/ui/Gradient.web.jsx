import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";

/**
 * This uses a CSS gradient, because Expo's would measure itself and draw again for every row of a
 * list.
 */
export default function Gradient({ colors, style }) {
	return <View style={[style, useStyles(...colors).gradient]} />;
}

const useStyles = makeStyles((theme, ...colors) => ({
	gradient: { backgroundImage: `linear-gradient(to right, ${colors})` },
}));
