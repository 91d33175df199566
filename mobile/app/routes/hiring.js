import { lazy } from "react";

export const HIRING_SCREENS = {
	CostCalculator: {
		component: lazy(() => import("../../components/screens/owner/CostCalculator")),
		path: "hiring/:view(cost|going-rate|compare)?",
	},
	HireAgain: {
		component: lazy(() => import("../../components/screens/owner/HireAgain")),
		path: "hiring/again",
	},
	HiringReport: {
		component: lazy(() => import("../../components/screens/owner/HiringReport")),
		path: "hiring/report",
	},
};
