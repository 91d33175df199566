import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "../src/locales/useTranslation";
import { GUEST_TABS } from "./routes/tabs";
import { screenLayout } from "./screenLayout";
import { tabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

/** The tabs that a guest can browse with no account, and the tab that leads to sign-up. */
export default function GuestTabs() {
	const { t } = useTranslation();
	return (
		<Tabs.Navigator
			screenLayout={screenLayout}
			screenOptions={{ headerShown: false }}
			tabBar={tabBar}
		>
			{Object.entries(GUEST_TABS).map(([name, { component, icon, title }]) => (
				<Tabs.Screen
					key={name}
					name={name}
					component={component}
					options={{ title: t(title), icon }}
				/>
			))}
		</Tabs.Navigator>
	);
}
