import { lazy } from "react";

export const SHIFT_SCREENS = {
	Shift: { component: lazy(() => import("../../components/screens/Shift")), path: "shifts/:id" },
	Shifts: { component: lazy(() => import("../../components/screens/Shifts")), path: "shifts" },
	Roster: {
		component: lazy(() => import("../../components/screens/owner/Roster")),
		path: "roster",
	},
	ClockCode: {
		component: lazy(() => import("../../components/screens/owner/ClockCode")),
		path: "clock-code",
	},
	ClockLink: {
		component: lazy(() => import("../../components/screens/seeker/ClockLink")),
		path: "clock/:shopId/:code",
	},
};
