import { CASE_NOTE_MAX } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { TextField } from "../form";

export default function AppealField({ form }) {
	const { t } = useTranslation();
	return (
		<TextField
			form={form}
			name="note"
			label={t("moderation.appeal.note")}
			hint={t("moderation.appeal.hint")}
			max={CASE_NOTE_MAX}
			multiline
		/>
	);
}
