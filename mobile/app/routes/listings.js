import { lazy } from "react";

export const LISTING_SCREENS = {
	ListingDetail: {
		component: lazy(() => import("../../components/screens/ListingDetail")),
		path: "premises/:id",
	},
	SavedListings: {
		component: lazy(() => import("../../components/screens/SavedListings")),
		path: "saved-premises",
	},
	CompareListings: {
		component: lazy(() => import("../../components/screens/CompareListings")),
		path: "compare-premises/:ids",
	},
	MyListings: {
		component: lazy(() => import("../../components/screens/owner/MyListings")),
		path: "my-premises",
	},
	ListingEditor: {
		component: lazy(() => import("../../components/screens/owner/ListingEditor")),
		path: "premises-editor/:id?",
	},
};
