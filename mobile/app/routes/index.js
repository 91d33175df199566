// Each area lists its screens as `Name: { component, path }`.
import GuestTabs from "../GuestTabs";
import TabNavigator from "../TabNavigator";
import { ACCOUNT_SCREENS, SETUP_SCREENS, WELCOME_SCREENS } from "./account";
import { CHAT_SCREENS } from "./chat";
import { HIRING_SCREENS } from "./hiring";
import { POST_SCREENS } from "./posts";
import { PAPER_SCREENS } from "./papers";
import { PEOPLE_SCREENS } from "./people";
import { LISTING_SCREENS } from "./listings";
import { SHIFT_SCREENS } from "./shifts";
import { MODERATION_SCREENS } from "./moderation";
import { SHOP_SCREENS } from "./shops";

export { GUEST_TABS, TAB_SCREENS } from "./tabs";

/** Lists the screens available at each stage of signing in. A stage opens on its first screen. */
export const SCREENS_BY_STAGE = {
	signedOut: {
		...WELCOME_SCREENS,
		Browse: { component: GuestTabs },
		PostDetail: POST_SCREENS.PostDetail,
		ShopPage: SHOP_SCREENS.ShopPage,
	},
	settingUp: SETUP_SCREENS,
	signedIn: {
		Tabs: { component: TabNavigator },
		...ACCOUNT_SCREENS,
		...CHAT_SCREENS,
		...HIRING_SCREENS,
		...POST_SCREENS,
		...PAPER_SCREENS,
		...PEOPLE_SCREENS,
		...LISTING_SCREENS,
		...SHIFT_SCREENS,
		...MODERATION_SCREENS,
		...SHOP_SCREENS,
	},
};
