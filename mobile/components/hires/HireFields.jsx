import { useTranslation } from "../../src/locales/useTranslation";
import { DateTimeField, TextField } from "../form";

export function ReportNoteField({ form }) {
	const { t } = useTranslation();
	return (
		<TextField
			form={form}
			name="reportNote"
			label={t("hires.report.title")}
			placeholder={t("hires.report.placeholder")}
			optional
			multiline
			max={300}
		/>
	);
}

export function LastDayField({ form, hint }) {
	const { t } = useTranslation();
	return (
		<DateTimeField
			form={form}
			name="lastDay"
			mode="date"
			label={t("hires.lastDay")}
			hint={hint}
			optional
		/>
	);
}
