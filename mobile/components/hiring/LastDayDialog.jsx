import { useTranslation } from "react-i18next";
import { useLastDayForm } from "../../hooks/hiring/useHiring";
import { DateTimeField, FormDialog } from "../form";

export default function LastDayDialog({ title, hire, onClose }) {
	const { t } = useTranslation();
	const form = useLastDayForm(hire, onClose);
	return (
		<FormDialog title={title} form={form} onClose={onClose}>
			<DateTimeField
				form={form}
				name="leftOn"
				mode="date"
				label={t("hiring.staff.leftOn")}
				hint={t("hiring.staff.leftOnHint")}
				optional
			/>
		</FormDialog>
	);
}
