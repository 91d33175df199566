import { isOneDay, touchesNight, VENUES } from "@local-part-time-job/domain";
import { useState } from "react";
import { possibleWeekdays } from "../../../hooks/publishing/postValues";
import { useTranslation } from "../../../src/locales/useTranslation";
import { today } from "../../../utils/text/format";
import { optionsOf } from "../../../utils/text/options";
import { DateTimeField, FieldFrame, SwitchField, TextField, WeekdaysField } from "../../form";
import { Banner, Pills } from "../../ui";
import HoursFields from "./HoursFields";
import OneDayFields from "./OneDayFields";

function Days({ form, values }) {
	const { t } = useTranslation();
	const isShort = values.period === "short";
	const possible = possibleWeekdays(values);
	return (
		<>
			<DateTimeField form={form} name="startDate" mode="date" label={t("posts.field.startDate")} />
			<DateTimeField
				optional={!isShort}
				form={form}
				name="endDate"
				mode="date"
				label={t("posts.field.endDate")}
				hint={values.endDate || isShort ? undefined : t("publishing.editor.noEndHint")}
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

function When({ editor }) {
	const { t } = useTranslation();
	const { values, set, chooseDay } = editor;
	// The choice is kept in state and not derived from the dates, because a range's two dates can be
	// equal for a moment while they are being entered.
	const [length, setLength] = useState(isOneDay(values) ? "oneDay" : values.period);
	const label = t("posts.field.period");

	function choose(next) {
		setLength(next);
		if (next === "oneDay") chooseDay(values.startDate > today() ? values.startDate : today());
		else set({ period: next, ...(length === "oneDay" && { endDate: null }) });
	}

	return (
		<>
			<FieldFrame label={label}>
				<Pills
					label={label}
					options={optionsOf("publishing.length", ["oneDay", "short", "long"])}
					value={length}
					onChange={choose}
				/>
			</FieldFrame>
			{length === "oneDay" ? <OneDayFields editor={editor} /> : <Days {...editor} />}
		</>
	);
}

export default function ScheduleStep({ editor }) {
	const { t } = useTranslation();
	const { form, values, shop } = editor;
	const hasHours = Boolean(values.startTime && values.endTime);

	return (
		<>
			<When editor={editor} />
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
