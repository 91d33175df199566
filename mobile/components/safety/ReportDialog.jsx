import { REPORT_REASONS, REPORT_TEXT_MAX } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useReportForm } from "../../hooks/safety/useSafety";
import { optionsOf } from "../../utils/text/options";
import { FormDialog, TextField, TilesField } from "../form";

const ICONS = {
	false_info: "alert-circle-outline",
	scam: "cash-outline",
	unlawful_work: "warning-outline",
	discrimination: "people-outline",
	abuse: "sad-outline",
	other: "ellipsis-horizontal-circle-outline",
};

/** Reports `target`, a `{ type, id }`, to the operator. */
export default function ReportDialog({ target, onClose }) {
	const { t } = useTranslation();
	const form = useReportForm(target, onClose);
	const reason = useWatch({ control: form.control, name: "reason" });
	const reasons = optionsOf("safety.report.reasons", REPORT_REASONS).map((option) => ({
		...option,
		icon: ICONS[option.value],
	}));

	return (
		<FormDialog
			form={form}
			precious="details"
			title={t(`safety.report.title.${target.type}`)}
			submitLabel={t("safety.report.send")}
			onClose={onClose}
		>
			<TilesField form={form} name="reason" label={t("safety.report.reason")} options={reasons} />
			<TextField
				form={form}
				name="details"
				label={t("safety.report.details")}
				hint={t("safety.report.private")}
				max={REPORT_TEXT_MAX}
				optional={reason !== "other"}
				multiline
			/>
		</FormDialog>
	);
}
