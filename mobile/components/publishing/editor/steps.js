import { TRADE_FIELDS } from "@local-part-time-job/domain";
import WorkStep from "./WorkStep";
import NeedsStep from "./NeedsStep";
import PayStep from "./PayStep";
import ScheduleStep from "./ScheduleStep";
import TemplateStep from "./TemplateStep";

const FORM_STEPS = [
	{
		name: "job",
		Body: WorkStep,
		fields: ["shopId", "category", "specialty", "title", "description"],
	},
	{
		name: "schedule",
		Body: ScheduleStep,
		fields: ["period", "startDate", "endDate", "weekdays", "startTime", "endTime", "breakMinutes"],
	},
	{
		name: "needs",
		Body: NeedsStep,
		fields: [
			"minExperienceMonths",
			"requiredCertificates",
			"preferredCertificates",
			...TRADE_FIELDS,
		],
	},
	{
		name: "pay",
		Body: PayStep,
		fields: ["payType", "hourlyWage", "payAmount", "paidSameDay", "headcount"],
	},
];

const WITH_TEMPLATES = [{ name: "template", Body: TemplateStep, fields: [] }, ...FORM_STEPS];

/** The template step is added only when the owner starts a new post from scratch. */
export const stepsFrom = (firstStep) => (firstStep === "template" ? WITH_TEMPLATES : FORM_STEPS);
