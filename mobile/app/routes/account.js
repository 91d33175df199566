import { lazy } from "react";
import RoleSetup from "../../components/screens/RoleSetup";
import SignIn from "../../components/screens/SignIn";
import Welcome from "../../components/screens/Welcome";

const Legal = lazy(() => import("../../components/screens/settings/Legal"));

/**
 * These screens need no account, because users consent to them at sign-up and the app stores link
 * to them.
 */
const LEGAL_SCREENS = {
	Terms: { component: Legal, path: "terms" },
	Privacy: { component: Legal, path: "privacy" },
};

export const WELCOME_SCREENS = {
	Welcome: { component: Welcome, path: "welcome" },
	SignIn: { component: SignIn, path: "sign-in" },
	SignUp: { component: SignIn, path: "sign-up" },
	Recover: { component: lazy(() => import("../../components/screens/Recover")), path: "recover" },
	...LEGAL_SCREENS,
};

export const SETUP_SCREENS = { RoleSetup: { component: RoleSetup, path: "setup" } };

export const ACCOUNT_SCREENS = {
	Settings: {
		component: lazy(() => import("../../components/screens/settings/Settings")),
		path: "settings",
	},
	Identity: {
		component: lazy(() => import("../../components/screens/settings/Identity")),
		path: "settings/name",
	},
	Password: {
		component: lazy(() => import("../../components/screens/settings/Password")),
		path: "settings/password",
	},
	RecoveryCode: {
		component: lazy(() => import("../../components/screens/settings/RecoveryCode")),
		path: "settings/recovery-code",
	},
	BlockedUsers: {
		component: lazy(() => import("../../components/screens/settings/BlockedUsers")),
		path: "settings/blocked",
	},
	Consents: {
		component: lazy(() => import("../../components/screens/settings/Consents")),
		path: "settings/consents",
	},
	LocationLog: {
		component: lazy(() => import("../../components/screens/settings/LocationLog")),
		path: "settings/location-log",
	},
	TrackRecord: {
		component: lazy(() => import("../../components/screens/seeker/TrackRecord")),
		path: "track-record",
	},
	DeleteAccount: {
		component: lazy(() => import("../../components/screens/settings/DeleteAccount")),
		path: "delete-account",
	},
	...LEGAL_SCREENS,
};
