import { lazy } from "react";
import JobDetail from "../../components/screens/JobDetail";

export const JOB_SCREENS = {
	JobDetail: { component: JobDetail, path: "jobs/:id" },
	PostEditor: {
		component: lazy(() => import("../../components/screens/owner/PostEditor")),
		path: "post-editor",
	},
};
