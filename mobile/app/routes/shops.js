import { lazy } from "react";

export const SHOP_SCREENS = {
	ShopPage: {
		component: lazy(() => import("../../components/screens/ShopPage")),
		path: "shops/:id",
	},
	Poster: {
		component: lazy(() => import("../../components/screens/owner/Poster")),
		path: "poster/:id",
	},
	ShopEditor: {
		component: lazy(() => import("../../components/screens/owner/ShopEditor")),
		path: "shop-editor",
	},
};
