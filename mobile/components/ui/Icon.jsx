import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../../src/styles/theming";

/** An Ionicon. It is decoration: whatever it stands for needs a label of its own. */
function Icon({ name, size = "md", tone = "secondary", hue }) {
	const { icon, colors, hues } = useTheme();
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={icon[size]}
			color={hue ? hues[hue].text : colors[tone]}
		/>
	);
}

export default memo(Icon);
