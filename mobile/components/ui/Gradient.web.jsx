import { View } from "react-native";
import { makeStyles } from "../../src/styles/theming";

/** Expo's would measure itself and draw again, once for every row of a list. */
export default function Gradient({ colors, style }) {
	return <View style={[style, useStyles(...colors).gradient]} />;
}

const useStyles = makeStyles((theme, ...colors) => ({
	gradient: { backgroundImage: `linear-gradient(to right, ${colors})` },
}));
