import { REPORT_TEXT_MAX } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useReportForm } from "../../hooks/safety/useSafety";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog, TextField } from "../form";
import ReasonField from "./ReasonField";

/** Reports `target`, a `{ type, id }`, to the operator. */
export default function ReportDialog({ target, onClose }) {
	const { t } = useTranslation();
	const form = useReportForm(target, onClose);
	const reason = useWatch({ control: form.control, name: "reason" });

	return (
		<FormDialog
			form={form}
			precious="details"
			title={t(`safety.report.title.${target.type}`)}
			submitLabel={t("safety.report.send")}
			onClose={onClose}
		>
			<ReasonField form={form} label={t("safety.report.reason")} />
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
