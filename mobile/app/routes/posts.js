import { lazy } from "react";
import PostDetail from "../../components/screens/PostDetail";

export const POST_SCREENS = {
	PostDetail: { component: PostDetail, path: "jobs/:id" },
	SavedPosts: {
		component: lazy(() => import("../../components/screens/seeker/SavedPosts")),
		path: "saved-jobs",
	},
	PostEditor: {
		component: lazy(() => import("../../components/screens/owner/PostEditor")),
		path: "post-editor",
	},
};
