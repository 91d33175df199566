import { lazy } from "react";
import PostDetail from "../../components/screens/PostDetail";

export const POST_SCREENS = {
	PostDetail: { component: PostDetail, path: "jobs/:id" },
	PostEditor: {
		component: lazy(() => import("../../components/screens/owner/PostEditor")),
		path: "post-editor",
	},
};
