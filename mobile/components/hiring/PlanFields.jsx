import { CATALOGUE } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { categoryOptions, optionsOf, periodOptions } from "../../utils/text/options";
import {
	DateTimeField,
	PickerField,
	PillsField,
	ShiftFields,
	SwitchField,
	TextField,
	WeekdaysField,
} from "../form";
import { Stack } from "../ui";

/** The plan as typed, and the props that each of its fields takes. */
function usePlanFields(form) {
	const { t } = useTranslation();
	const field = (name) => ({ form, name, label: t(`hiring.plan.${name}`) });
	return {
		values: useWatch({ control: form.control }),
		field,
		number: (name) => ({ ...field(name), inputMode: "numeric" }),
	};
}

function CategoryField({ form, ...props }) {
	const onPick = () => form.setValue("specialty", null);
	return <PickerField form={form} options={categoryOptions()} onPick={onPick} {...props} />;
}

/** What the going rate depends on. */
export function WageFields({ form }) {
	const { field, number } = usePlanFields(form);
	return (
		<Stack row align="flex-start">
			<CategoryField {...field("category")} grow />
			<TextField {...number("hourlyWage")} grow />
		</Stack>
	);
}

export function DaysFields({ form }) {
	const { values, field } = usePlanFields(form);
	return (
		<>
			<PillsField {...field("period")} options={periodOptions()} />
			{values.period !== "same_day" && <WeekdaysField {...field("weekdays")} />}
		</>
	);
}

/** The terms that move a cost most. */
export function MainFields({ form }) {
	const { number } = usePlanFields(form);
	return (
		<>
			<Stack row align="flex-start">
				<TextField {...number("hourlyWage")} grow />
				<TextField {...number("headcount")} grow />
			</Stack>
			<ShiftFields form={form} />
			<DaysFields form={form} />
		</>
	);
}

export function DetailFields({ form }) {
	const { t } = useTranslation();
	const { values, field, number } = usePlanFields(form);
	return (
		<>
			<SwitchField {...field("fiveOrMoreStaff")} hint={t("hiring.plan.fiveHint")} />
			<TextField {...number("breakMinutes")} optional hint={t("hiring.plan.breakHint")} />
			<DateTimeField {...field("startDate")} mode="date" />
			{values.period !== "same_day" && (
				<DateTimeField {...field("endDate")} mode="date" optional hint={t("hiring.plan.endHint")} />
			)}
			<CategoryField {...field("category")} />
			{values.category === "delivery" && (
				<PickerField
					{...field("specialty")}
					optional
					options={optionsOf("trade.specialty", CATALOGUE.delivery.specialties)}
				/>
			)}
		</>
	);
}
