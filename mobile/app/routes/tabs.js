import Chats from "../../components/screens/Chats";
import Neighbourhood from "../../components/screens/Neighbourhood";
import Dashboard from "../../components/screens/owner/Dashboard";
import TalentSearch from "../../components/screens/owner/TalentSearch";
import Profile from "../../components/screens/Profile";
import Home from "../../components/screens/seeker/Home";
import MyApplications from "../../components/screens/seeker/MyApplications";

/** In their order on the bar. A tab with no `role` is shown to both. */
export const TAB_SCREENS = {
	Home: { component: Home, path: "home", icon: "home", role: "seeker" },
	Applications: {
		component: MyApplications,
		path: "applications",
		icon: "document-text",
		role: "seeker",
	},
	Dashboard: { component: Dashboard, path: "dashboard", icon: "storefront", role: "owner" },
	Talent: { component: TalentSearch, path: "talent", icon: "people", role: "owner" },
	Neighbourhood: { component: Neighbourhood, path: "neighbourhood", icon: "map" },
	Chats: { component: Chats, path: "chats", icon: "chatbubbles" },
	Profile: { component: Profile, path: "profile", icon: "person" },
};
