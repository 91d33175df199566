import { REPORT_REASONS } from "@local-part-time-job/domain";
import { optionsOf } from "../../utils/text/options";
import { TilesField } from "../form";

const ICONS = {
	false_info: "alert-circle-outline",
	scam: "cash-outline",
	unlawful_work: "warning-outline",
	discrimination: "people-outline",
	abuse: "sad-outline",
	other: "ellipsis-horizontal-circle-outline",
};

/** A grid of the reasons for a report, which are also those for an operator's decision. */
export default function ReasonField({ form, label }) {
	const options = optionsOf("safety.report.reasons", REPORT_REASONS).map((option) => ({
		...option,
		icon: ICONS[option.value],
	}));
	return <TilesField form={form} name="reason" label={label} options={options} />;
}
