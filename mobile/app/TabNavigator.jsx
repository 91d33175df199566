import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cappedCount, Icon } from "../components/ui";
import { useTabBadges } from "../hooks/notices/useTabBadges";
import { useSessionStore } from "../src/stores/useSessionStore";
import { TAB_LABEL } from "../src/styles/themes";
import { useTheme } from "../src/styles/theming";
import { TAB_SCREENS } from "./routes/tabs";
import { screenLayout } from "./screenLayout";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
	const { t } = useTranslation();
	const { colors, gradients, size } = useTheme();
	const badges = useTabBadges();
	const { bottom } = useSafeAreaInsets();
	const role = useSessionStore(({ user }) => user?.activeRole);
	const tabs = Object.entries(TAB_SCREENS).filter(([, tab]) => (tab.role ?? role) === role);

	return (
		<Tabs.Navigator
			screenLayout={screenLayout}
			screenOptions={{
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
			}}
		>
			{tabs.map(([name, { component, icon }]) => (
				<Tabs.Screen
					key={name}
					name={name}
					component={component}
					listeners={{ tabPress: () => badges.clear(name) }}
					options={{
						title: t(`common.tabs.${name}`),
						tabBarButtonTestID: `${name} tab`,
						tabBarBadge: cappedCount(badges.countOn(name)) || undefined,
						tabBarIcon: ({ focused }) => (
							<Icon
								name={focused ? icon : `${icon}-outline`}
								size="lg"
								tone={focused ? "accent" : "secondary"}
							/>
						),
					}}
				/>
			))}
		</Tabs.Navigator>
	);
}
