import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { GUEST_TABS } from "./routes/tabs";
import { screenLayout } from "./screenLayout";
import { tabIcon, useTabBarOptions } from "./tabBar";

const Tabs = createBottomTabNavigator();

/** What can be looked at with no account, and the way to one. */
export default function GuestTabs() {
	const { t } = useTranslation();
	return (
		<Tabs.Navigator screenLayout={screenLayout} screenOptions={useTabBarOptions()}>
			{Object.entries(GUEST_TABS).map(([name, { component, icon, title }]) => (
				<Tabs.Screen
					key={name}
					name={name}
					component={component}
					options={{
						title: t(title),
						tabBarButtonTestID: `${name} tab`,
						tabBarIcon: tabIcon(icon),
					}}
				/>
			))}
		</Tabs.Navigator>
	);
}
