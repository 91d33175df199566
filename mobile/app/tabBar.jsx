import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/ui";
import { TAB_LABEL } from "../src/styles/themes";
import { useTheme } from "../src/styles/theming";

/** The look of the members' and the guests' tab bars. */
export function useTabBarOptions() {
	const { colors, gradients, size } = useTheme();
	const { bottom } = useSafeAreaInsets();
	return {
		headerShown: false,
		tabBarInactiveTintColor: colors.secondary,
		tabBarLabelStyle: TAB_LABEL,
		tabBarAllowFontScaling: false,
		tabBarBadgeStyle: {
			fontSize: TAB_LABEL.fontSize,
			fontWeight: TAB_LABEL.fontWeight,
			backgroundColor: gradients.danger[0],
			color: colors.onDanger,
		},
		tabBarStyle: { height: size.touch + TAB_LABEL.lineHeight + bottom },
	};
}

export const tabIcon = (icon) =>
	function TabIcon({ focused }) {
		return (
			<Icon
				name={focused ? icon : `${icon}-outline`}
				size="lg"
				tone={focused ? "accent" : "secondary"}
			/>
		);
	};
