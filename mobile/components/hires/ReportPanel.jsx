import { useState } from "react";
import { useHireFieldForm, useSide } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog } from "../form";
import { Button, Panel, Stack, Text } from "../ui";
import { ReportNoteField } from "./HireFields";

function NoteDialog({ hire, onClose }) {
	const { t } = useTranslation();
	const form = useHireFieldForm(hire, "reportNote", onClose);
	return (
		<FormDialog form={form} title={t("hires.report.edit")} onClose={onClose}>
			<ReportNoteField form={form} />
		</FormDialog>
	);
}

/** Where the worker is to report: the shop, its address and the owner's note. */
export default function ReportPanel({ hire }) {
	const { t } = useTranslation();
	const [isEditing, setEditing] = useState(false);
	const isOwner = useSide(hire) === "owner";
	const canEdit = isOwner && hire.status === "active";
	return (
		<Panel icon="location" title={t("hires.report.place")}>
			<Stack gap="xxs">
				{/* The worker's screen already has the shop's name as its title. */}
				{isOwner && <Text variant="label">{hire.terms.shopName}</Text>}
				<Text selectable>{hire.terms.addressText}</Text>
			</Stack>
			{hire.reportNote ? (
				<Text selectable tone="secondary">
					{hire.reportNote}
				</Text>
			) : null}
			{canEdit && (
				<Button kind="quiet" label={t("hires.report.edit")} onPress={() => setEditing(true)} />
			)}
			{isEditing && <NoteDialog hire={hire} onClose={() => setEditing(false)} />}
		</Panel>
	);
}
