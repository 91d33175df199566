import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTabBadges } from "../hooks/notices/useTabBadges";
import { useTranslation } from "../src/locales/useTranslation";
import { useSessionStore } from "../src/stores/useSessionStore";
import { TAB_SCREENS } from "./routes/tabs";
import { screenLayout } from "./screenLayout";
import { tabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
	const { t } = useTranslation();
	const badges = useTabBadges();
	const role = useSessionStore(({ user }) => user?.activeRole);
	const tabs = Object.entries(TAB_SCREENS).filter(([, tab]) => (tab.role ?? role) === role);

	return (
		<Tabs.Navigator
			screenLayout={screenLayout}
			screenOptions={{ headerShown: false }}
			tabBar={tabBar}
		>
			{tabs.map(([name, { component, icon }]) => (
				<Tabs.Screen
					key={name}
					name={name}
					component={component}
					listeners={{ tabPress: () => badges.clear(name) }}
					options={{ title: t(`common.tabs.${name}`), icon, count: badges.countOn(name) }}
				/>
			))}
		</Tabs.Navigator>
	);
}
