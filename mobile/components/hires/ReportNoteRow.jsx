import { useState } from "react";
import { useHireFieldForm } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog } from "../form";
import { Panel, Row } from "../ui";
import { ReportNoteField } from "./HireFields";

function NoteDialog({ hire, onClose }) {
	const { t } = useTranslation();
	const form = useHireFieldForm(hire, "reportNote", onClose);
	return (
		<FormDialog form={form} title={t("hires.report.title")} onClose={onClose}>
			<ReportNoteField form={form} />
		</FormDialog>
	);
}

/** Shows the owner their note on where to report, and lets them change it. */
export default function ReportNoteRow({ hire }) {
	const { t } = useTranslation();
	const [isEditing, setEditing] = useState(false);
	return (
		<Panel>
			<Row
				icon="walk-outline"
				label={t("hires.report.title")}
				hint={hire.reportNote || t("hires.report.none")}
				onPress={() => setEditing(true)}
			/>
			{isEditing && <NoteDialog hire={hire} onClose={() => setEditing(false)} />}
		</Panel>
	);
}
