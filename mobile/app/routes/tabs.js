import { lazy } from "react";
import Chats from "../../components/screens/Chats";
import Neighbourhood from "../../components/screens/Neighbourhood";
import Dashboard from "../../components/screens/owner/Dashboard";
import TalentSearch from "../../components/screens/owner/TalentSearch";
import Profile from "../../components/screens/Profile";
import Home from "../../components/screens/seeker/Home";
import MyApplications from "../../components/screens/seeker/MyApplications";
import Welcome from "../../components/screens/Welcome";

/**
 * The tabs appear on the bar in this order. A tab with no `role` is shown to owners and seekers.
 */
export const TAB_SCREENS = {
	Home: { component: Home, path: "home", icon: "home", role: "seeker" },
	Applications: {
		component: MyApplications,
		path: "applications",
		icon: "briefcase",
		role: "seeker",
	},
	Dashboard: { component: Dashboard, path: "dashboard", icon: "storefront", role: "owner" },
	Talent: { component: TalentSearch, path: "talent", icon: "people", role: "owner" },
	Neighbourhood: { component: Neighbourhood, path: "neighbourhood", icon: "map" },
	Chats: { component: Chats, path: "chats", icon: "chatbubbles" },
	Profile: { component: Profile, path: "profile", icon: "person" },
};

/**
 * A guest's tabs have addresses of their own, so that a link to a member's tab still asks for
 * sign-in.
 */
export const GUEST_TABS = {
	GuestHome: { component: Home, path: "browse", icon: "home", title: "common.tabs.Home" },
	Eateries: {
		component: lazy(() => import("../../components/shops/LocalEateries")),
		path: "browse/eateries",
		icon: "map",
		title: "common.tabs.Neighbourhood",
	},
	Join: { component: Welcome, path: "browse/join", icon: "person", title: "finding.join.tab" },
};
