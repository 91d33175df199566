import { touchesNight, VENUES } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { possibleWeekdays } from "../../../hooks/publishing/usePostEditor";
import { periodOptions } from "../../../utils/text/options";
import { DateTimeField, PickerField, SwitchField, TextField, WeekdaysField } from "../../form";
import { Banner } from "../../ui";
import HoursFields from "./HoursFields";

function Days({ form, values }) {
	const { t } = useTranslation();
	const start = { form, name: "startDate", mode: "date" };
	if (values.period === "same_day")
		return (
			<DateTimeField
				{...start}
				label={t("posts.field.date")}
				hint={t("publishing.editor.sameDayHint")}
			/>
		);

	const possible = possibleWeekdays(values);
	return (
		<>
			<DateTimeField {...start} label={t("posts.field.startDate")} />
			<DateTimeField
				optional
				form={form}
				name="endDate"
				mode="date"
				label={t("posts.field.endDate")}
				hint={values.endDate ? undefined : t("publishing.editor.noEndHint")}
			/>
			<WeekdaysField
				form={form}
				name="weekdays"
				label={t("posts.field.weekdays")}
				hint={values.weekdays ? undefined : t("publishing.editor.noWeekdaysHint")}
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
				label={t("posts.field.period")}
				options={periodOptions()}
				onPick={followPeriod}
			/>
			<Days form={form} values={values} />
			<HoursFields editor={editor} />
			<TextField
				optional
				form={form}
				name="breakMinutes"
				label={t("publishing.editor.breakMinutes")}
				hint={t("publishing.editor.breakHint")}
				inputMode="numeric"
			/>
			{VENUES[shop.category].drinkLed ? (
				<Banner icon="wine" message={t("publishing.editor.drinkLed")} />
			) : (
				<SwitchField
					checkbox
					form={form}
					name="adultsOnly"
					label={t("posts.field.adultsOnly")}
					hint={hasHours && touchesNight(values) ? t("publishing.editor.nightHint") : undefined}
				/>
			)}
		</>
	);
}
