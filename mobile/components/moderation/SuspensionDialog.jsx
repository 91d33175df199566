import { useSuspensionAppealForm } from "../../hooks/moderation/useStanding";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { formatGrounds } from "../../utils/text/moderationText";
import OperatorDetails from "../account/OperatorDetails";
import { FormDialog } from "../form";
import { Dialog, Text } from "../ui";
import AppealField from "./AppealField";
import AppealStatus from "./AppealStatus";

/** Tells someone who signs in to a suspended account why it is suspended, and lets them appeal. */
export default function SuspensionDialog({ suspension, onClose }) {
	const { t } = useTranslation();
	const { login, appeal, suspendedAt } = suspension;
	const form = useSuspensionAppealForm(login, onClose);
	const frame = { title: t("moderation.suspended.title"), onClose };
	const why = (
		<>
			<Text hue="rose">{formatGrounds(suspension) || t("moderation.suspended.noReason")}</Text>
			<Text variant="caption" tone="secondary">
				{t("moderation.suspended.since", { when: formatWhen(suspendedAt) })}
			</Text>
		</>
	);
	return appeal ? (
		<Dialog sheet {...frame}>
			{why}
			<AppealStatus appeal={appeal} />
			<OperatorDetails />
		</Dialog>
	) : (
		<FormDialog form={form} submitLabel={t("moderation.suspended.appeal")} {...frame}>
			{why}
			<AppealField form={form} />
		</FormDialog>
	);
}
