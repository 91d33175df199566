import { lazy } from "react";

export const MODERATION_SCREENS = {
	Holds: {
		component: lazy(() => import("../../components/screens/settings/Holds")),
		path: "holds",
	},
	Console: {
		component: lazy(() => import("../../components/screens/operator/Console")),
		path: "console",
	},
	Case: {
		component: lazy(() => import("../../components/screens/operator/Case")),
		path: "console/:id",
	},
};
