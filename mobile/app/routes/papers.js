import { lazy } from "react";

export const PAPER_SCREENS = {
	ContractEditor: {
		component: lazy(() => import("../../components/screens/papers/ContractEditor")),
		path: "hires/:hireId/contract",
	},
	Contract: {
		component: lazy(() => import("../../components/screens/papers/Contract")),
		path: "contracts/:id",
	},
	PayslipEditor: {
		component: lazy(() => import("../../components/screens/papers/PayslipEditor")),
		path: "hires/:hireId/payslip",
	},
	Payslip: {
		component: lazy(() => import("../../components/screens/papers/Payslip")),
		path: "payslips/:id",
	},
	Papers: {
		component: lazy(() => import("../../components/screens/papers/Papers")),
		path: "papers",
	},
	Payroll: {
		component: lazy(() => import("../../components/screens/papers/Payroll")),
		path: "payroll",
	},
	Earnings: {
		component: lazy(() => import("../../components/screens/papers/Earnings")),
		path: "earnings",
	},
};
