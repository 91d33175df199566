import { View } from "react-native";

/** Expo's would measure itself and draw again, once for every row of a list. */
export default function Gradient({ colors, style }) {
	return <View style={[style, { backgroundImage: `linear-gradient(to right, ${colors})` }]} />;
}
