import { lazy } from "react";

export const HIRING_SCREENS = {
	CostCalculator: {
		component: lazy(() => import("../../components/screens/owner/CostCalculator")),
		path: "hiring/cost",
	},
	ComparePlans: {
		component: lazy(() => import("../../components/screens/owner/ComparePlans")),
		path: "hiring/compare",
	},
	GoingRate: {
		component: lazy(() => import("../../components/screens/owner/GoingRate")),
		path: "hiring/going-rate",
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
