import { CATALOGUE } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { categoryOptions, optionsOf, periodOptions } from "../../utils/options";
import {
	DateTimeField,
	PickerField,
	PillsField,
	SwitchField,
	TextField,
	WeekdaysField,
} from "../form";
import { Stack } from "../ui";

/** The terms of a plan. `brief` keeps to those that the going rate and reach depend on. */
export default function PlanFields({ form, brief }) {
	const { t } = useTranslation();
	const { category, period, fiveOrMoreStaff } = useWatch({ control: form.control });
	const field = (name) => ({ form, name, label: t(`hiring.plan.${name}`) });
	const number = (name) => ({ ...field(name), inputMode: "numeric" });
	const repeats = period !== "same_day";

	return (
		<Stack gap="lg">
			<Stack row align="flex-start">
				<TextField {...number("hourlyWage")} grow />
				{!brief && <TextField {...number("headcount")} grow />}
			</Stack>
			<PillsField {...field("period")} options={periodOptions()} />
			{repeats && <WeekdaysField {...field("weekdays")} />}
			{!brief && (
				<>
					<Stack row align="flex-start">
						<DateTimeField {...field("startTime")} mode="time" grow />
						<DateTimeField {...field("endTime")} mode="time" grow />
					</Stack>
					<TextField {...number("breakMinutes")} optional hint={t("hiring.plan.breakHint")} />
					<DateTimeField {...field("startDate")} mode="date" />
					{repeats && <DateTimeField {...field("endDate")} mode="date" optional />}
				</>
			)}
			<PickerField
				{...field("category")}
				options={categoryOptions()}
				onPick={() => form.setValue("specialty", null)}
			/>
			{!brief && category === "delivery" && (
				<PickerField
					{...field("specialty")}
					optional
					options={optionsOf("trade.specialty", CATALOGUE.delivery.specialties)}
				/>
			)}
			{!brief && <SwitchField {...field("fiveOrMoreStaff")} hint={t("hiring.plan.fiveHint")} />}
			{!brief && fiveOrMoreStaff && <TextField {...number("holidayShifts")} optional />}
		</Stack>
	);
}
