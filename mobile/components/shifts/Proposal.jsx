// Either side can propose the hours that a shift really took, and the other side answers.
import { describeSpan } from "@local-part-time-job/domain";
import { useSide } from "../../hooks/hires/useHires";
import { useAnswering, useProposalForm } from "../../hooks/shifts/useProposals";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMinutes } from "../../utils/text/format";
import { formatClaim } from "../../utils/text/shiftText";
import { FormDialog, ShiftFields, TextField } from "../form";
import Quote from "../people/Quote";
import { Button, Panel, Stack, Text } from "../ui";
import DialogButton from "./DialogButton";
import { BreakField, DeliveriesField } from "./HourFields";

export function ProposalDialog({ shift, onClose }) {
	const { t } = useTranslation();
	const form = useProposalForm(shift, onClose);
	return (
		<FormDialog
			form={form}
			title={t("shifts.propose.enter")}
			submitLabel={t("shifts.propose.submit")}
			onClose={onClose}
		>
			<Text tone="secondary">{t("shifts.propose.hint")}</Text>
			<ShiftFields form={form} />
			<BreakField form={form} />
			<DeliveriesField form={form} shift={shift} />
			<TextField form={form} name="note" label={t("shifts.field.note")} optional max={200} />
		</FormDialog>
	);
}

export function ProposeButton({ shift }) {
	const { t } = useTranslation();
	return (
		<DialogButton
			grow
			label={t("shifts.propose.enter")}
			dialog={(close) => <ProposalDialog shift={shift} onClose={close} />}
		/>
	);
}

function AnswerButton({ shift, answer, kind = "quiet" }) {
	const { t } = useTranslation();
	const { pending, run } = useAnswering(shift);
	const label = t(`shifts.propose.${answer}`);
	return <Button grow kind={kind} label={label} busy={pending} onPress={() => run(answer)} />;
}

export const DeclineButton = ({ shift }) => <AnswerButton shift={shift} answer="declined" />;

export const AgreeButton = ({ shift }) => (
	<AnswerButton shift={shift} answer="agreed" kind="primary" />
);

/**
 * Shows an unanswered proposal, which whoever made it can withdraw. The other side answers it in
 * the screen's footer.
 */
export function ProposalPanel({ shift }) {
	const { t } = useTranslation();
	const { proposal } = shift;
	const isMine = useSide(shift) === proposal.by;
	const span = describeSpan(proposal);
	return (
		<Panel icon="create" title={t(isMine ? "shifts.propose.mine" : "shifts.propose.theirs")}>
			<Stack gap="xxs">
				<Text variant="heading">{formatClaim({ ...proposal, ...span })}</Text>
				<Text tone="secondary">
					{t("shifts.paidTime", { length: formatMinutes(span.minutes) })}
				</Text>
			</Stack>
			<Quote text={proposal.note} />
			{isMine && <AnswerButton shift={shift} answer="withdrawn" />}
		</Panel>
	);
}
