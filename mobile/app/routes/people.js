import { lazy } from "react";
import Apply from "../../components/screens/seeker/Apply";

export const PEOPLE_SCREENS = {
	Apply: { component: Apply, path: "apply/:id" },
	TalentProfile: {
		component: lazy(() => import("../../components/screens/seeker/TalentProfile")),
		path: "talent-profile",
	},
	Resumes: {
		component: lazy(() => import("../../components/screens/seeker/Resumes")),
		path: "resumes",
	},
	ResumeEditor: {
		component: lazy(() => import("../../components/screens/seeker/ResumeEditor")),
		path: "resume/:id?",
	},
	Applicants: {
		component: lazy(() => import("../../components/screens/owner/Applicants")),
		path: "applicants/:id?",
	},
	Hire: { component: lazy(() => import("../../components/screens/Hire")), path: "hires/:id" },
	Recommended: {
		component: lazy(() => import("../../components/screens/owner/Recommended")),
		path: "recommended/:id",
	},
};
