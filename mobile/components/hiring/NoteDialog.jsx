import { CANDIDATE_NOTE_LENGTH } from "@local-part-time-job/domain";
import { useNoteForm } from "../../hooks/hiring/useCandidates";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog, TextField } from "../form";

export default function NoteDialog({ candidate, onClose }) {
	const { t } = useTranslation();
	const form = useNoteForm(candidate, onClose);
	return (
		<FormDialog title={candidate.displayName} form={form} onClose={onClose}>
			<TextField
				form={form}
				name="note"
				label={t("hiring.candidates.noteLabel")}
				hint={t("hiring.candidates.noteHint")}
				max={CANDIDATE_NOTE_LENGTH}
				multiline
			/>
		</FormDialog>
	);
}
