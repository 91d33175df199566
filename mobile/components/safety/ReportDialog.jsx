import { REPORT_REASONS, REPORT_TEXT_MAX } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useReportForm } from "../../hooks/useSafety";
import { confirmDiscard } from "../../hooks/useLeaveGuard";
import { optionsOf } from "../../utils/options";
import { TextField, TilesField } from "../form";
import { Button, Dialog } from "../ui";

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
	const reasons = optionsOf("safety.report.reasons", REPORT_REASONS).map((reason) => ({
		...reason,
		icon: ICONS[reason.value],
	}));

	async function leave() {
		if (form.getValues("details") === "" || (await confirmDiscard())) onClose();
	}

	return (
		<Dialog
			sheet
			title={t(`safety.report.title.${target.type}`)}
			onClose={leave}
			footer={
				<Button grow label={t("safety.report.send")} busy={form.pending} onPress={form.submit} />
			}
		>
			<TilesField form={form} name="reason" label={t("safety.report.reason")} options={reasons} />
			<TextField
				form={form}
				name="details"
				label={t("safety.report.details")}
				hint={t("safety.report.private")}
				max={REPORT_TEXT_MAX}
				optional
				multiline
			/>
		</Dialog>
	);
}
