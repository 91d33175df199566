import { touchesNight, VENUES } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { possibleWeekdays } from "../../../hooks/usePostEditor";
import { periodOptions } from "../../../utils/options";
import { DateTimeField, PickerField, SwitchField, TextField, WeekdaysField } from "../../form";
import { Banner } from "../../ui";
import HoursFields from "./HoursFields";

function Days({ form, values }) {
	const { t } = useTranslation();
	const start = { form, name: "startDate", mode: "date" };
	if (values.period === "same_day")
		return (
			<DateTimeField {...start} label={t("jobs.field.date")} hint={t("posts.editor.sameDayHint")} />
		);

	const possible = possibleWeekdays(values);
	return (
		<>
			<DateTimeField {...start} label={t("jobs.field.startDate")} />
			<DateTimeField
				optional
				form={form}
				name="endDate"
				mode="date"
				label={t("jobs.field.endDate")}
				hint={values.endDate ? undefined : t("posts.editor.noEndHint")}
			/>
			<WeekdaysField
				form={form}
				name="weekdays"
				label={t("jobs.field.weekdays")}
				hint={values.weekdays ? undefined : t("posts.editor.noWeekdaysHint")}
				days={possible}
			/>
		</>
	);
}

export default function ScheduleStep({ editor }) {
	const { t } = useTranslation();
	const { form, values, shop, followPeriod } = editor;
	const hasHours = Boolean(values.startTime && values.endTime);

	return (
		<>
			<PickerField
				form={form}
				name="period"
				label={t("jobs.field.period")}
				options={periodOptions()}
				onPick={followPeriod}
			/>
			<Days form={form} values={values} />
			<HoursFields editor={editor} />
			<TextField
				optional
				form={form}
				name="breakMinutes"
				label={t("posts.editor.breakMinutes")}
				hint={t("posts.editor.breakHint")}
				inputMode="numeric"
			/>
			{VENUES[shop.category].drinkLed ? (
				<Banner icon="wine" message={t("posts.editor.drinkLed")} />
			) : (
				<SwitchField
					checkbox
					form={form}
					name="adultsOnly"
					label={t("jobs.field.adultsOnly")}
					hint={hasHours && touchesNight(values) ? t("posts.editor.nightHint") : undefined}
				/>
			)}
		</>
	);
}
