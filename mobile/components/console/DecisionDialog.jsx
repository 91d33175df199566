import {
	ACTIONS_WITH_REASON,
	CASE_NOTE_MAX,
	needsNote,
	REPORT_REASONS,
} from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useDecisionForm } from "../../hooks/moderation/useConsole";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog, TextField } from "../form";
import ReasonField from "../safety/ReasonField";
import { Text } from "../ui";

const likelyReason = ({ kind, reason }) =>
	kind === "hold" ? "scam" : (REPORT_REASONS.find((known) => known === reason) ?? null);

/**
 * Tells the operator what an action will do, and asks for the reason and note that the content's
 * author will be sent.
 */
export default function DecisionDialog({ record, action, onDone, onClose }) {
	const { t } = useTranslation();
	const hasReason = ACTIONS_WITH_REASON.includes(action);
	const form = useDecisionForm(
		record.id,
		{ action, reason: hasReason ? likelyReason(record) : null },
		onDone,
	);
	const reason = useWatch({ control: form.control, name: "reason" });
	const isAuthorTold = action !== "dismiss" || record.kind !== "report";
	const label = t(`moderation.console.action.${action}`);
	return (
		<FormDialog form={form} precious="note" title={label} submitLabel={label} onClose={onClose}>
			<Text tone="secondary">
				{t(`moderation.console.effect.${action}`, { context: record.targetType })}
			</Text>
			{hasReason && <ReasonField form={form} label={t("moderation.console.reason")} />}
			{isAuthorTold && (
				<TextField
					form={form}
					name="note"
					label={t("moderation.console.note")}
					max={CASE_NOTE_MAX}
					optional={!needsNote({ action, reason })}
					multiline
				/>
			)}
		</FormDialog>
	);
}
