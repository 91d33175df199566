import RoleSetup from "../../components/screens/RoleSetup";
import SignIn from "../../components/screens/SignIn";
import Welcome from "../../components/screens/Welcome";

export const WELCOME_SCREENS = {
	Welcome: { component: Welcome, path: "welcome" },
	SignIn: { component: SignIn, path: "sign-in" },
};

export const SETUP_SCREENS = { RoleSetup: { component: RoleSetup, path: "setup" } };

export const ACCOUNT_SCREENS = {};
