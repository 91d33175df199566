// Each area lists its screens as `Name: { component, path }`.
import TabNavigator from "../TabNavigator";
import { ACCOUNT_SCREENS, SETUP_SCREENS, WELCOME_SCREENS } from "./account";
import { CHAT_SCREENS } from "./chat";
import { HIRING_SCREENS } from "./hiring";
import { JOB_SCREENS } from "./jobs";
import { PEOPLE_SCREENS } from "./people";
import { PREMISES_SCREENS } from "./premises";
import { SHOP_SCREENS } from "./shops";

export { TAB_SCREENS } from "./tabs";

/** The first screen of each stage is the one that it opens on. */
export const SCREENS_BY_STAGE = {
	signedOut: WELCOME_SCREENS,
	settingUp: SETUP_SCREENS,
	signedIn: {
		Tabs: { component: TabNavigator },
		...ACCOUNT_SCREENS,
		...CHAT_SCREENS,
		...HIRING_SCREENS,
		...JOB_SCREENS,
		...PEOPLE_SCREENS,
		...PREMISES_SCREENS,
		...SHOP_SCREENS,
	},
};
