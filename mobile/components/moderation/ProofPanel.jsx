import { useState } from "react";
import { useCheck, useProofForm } from "../../hooks/moderation/useStanding";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog } from "../form";
import { PhotosField } from "../photos";
import { Panel, Row, Text } from "../ui";

function ProofDialog({ target, onClose }) {
	const { t } = useTranslation();
	const form = useProofForm(target, onClose);
	return (
		<FormDialog
			form={form}
			title={t(`moderation.check.${target.type}.title`)}
			submitLabel={t("moderation.check.send")}
			onClose={onClose}
		>
			<Text tone="secondary">{t(`moderation.check.${target.type}.how`)}</Text>
			<PhotosField
				form={form}
				name="photoUrl"
				purpose="proof"
				label={t(`moderation.check.${target.type}.paper`)}
				hint={t("moderation.check.private")}
				max={1}
				single
			/>
		</FormDialog>
	);
}

/**
 * Lets an owner send proof to earn the checked badge for `target`, a shop or listing as
 * `{ type, id }`. It is hidden once the badge is earned.
 */
export default function ProofPanel({ target }) {
	const { t } = useTranslation();
	const { data: check } = useCheck(target);
	const [isSending, setSending] = useState(false);
	if (!check || check.status === "approved") return null;
	const isNew = check.status === "none";
	return (
		<Panel>
			<Row
				icon={check.status === "pending" ? "time-outline" : "shield-checkmark-outline"}
				label={t(
					isNew ? `moderation.check.${target.type}.title` : `moderation.check.${check.status}`,
				)}
				hint={
					check.note || t(isNew ? `moderation.check.${target.type}.gain` : "moderation.check.again")
				}
				onPress={() => setSending(true)}
			/>
			{isSending && <ProofDialog target={target} onClose={() => setSending(false)} />}
		</Panel>
	);
}
