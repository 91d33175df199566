import { CATALOGUE } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatShopSize } from "../../utils/text/hiringText";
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
import { Fold, Panel, Row, Stack } from "../ui";

/** Returns the form's current values, and two helpers that build the props of its fields. */
function usePlanFields(form) {
	const { t } = useTranslation();
	const field = (name) => ({ form, name, label: t(`hiring.plan.${name}`) });
	return {
		values: useWatch({ control: form.control }),
		field,
		number: (name) => ({ ...field(name), inputMode: "numeric" }),
	};
}

/** The fields for the terms that affect the cost most. */
export function MainFields({ form }) {
	const { t } = useTranslation();
	const { values, field, number } = usePlanFields(form);
	const clearSpecialty = () => form.setValue("specialty", null);
	return (
		<Panel title={t("hiring.plan.title")} icon="options" gap="lg">
			<Stack row align="flex-start">
				<TextField {...number("hourlyWage")} grow />
				<TextField {...number("headcount")} grow />
			</Stack>
			<PickerField {...field("category")} options={categoryOptions()} onPick={clearSpecialty} />
			{values.category === "delivery" && (
				<PickerField
					{...field("specialty")}
					optional
					options={optionsOf("trade.specialty", CATALOGUE.delivery.specialties)}
				/>
			)}
			<ShiftFields form={form} />
			<PillsField {...field("period")} options={periodOptions()} />
			{values.period !== "same_day" && <WeekdaysField {...field("weekdays")} />}
		</Panel>
	);
}

/**
 * The number of staff is stored on the shop and not on the plan, so that a plan and its post cost
 * the same.
 */
function ShopSize({ shop }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Row
			label={`${t("hiring.size.title")}: ${formatShopSize(shop)}`}
			hint={t("hiring.size.hint")}
			onPress={() => navigation.navigate("ShopEditor", { id: shop.id })}
		/>
	);
}

export function DetailFields({ form, shop }) {
	const { t } = useTranslation();
	const { values, field, number } = usePlanFields(form);
	return (
		<Panel gap="lg">
			<Fold label={t("hiring.plan.details")} hint={t("hiring.plan.detailsHint")}>
				<DateTimeField {...field("startDate")} mode="date" />
				{values.period !== "same_day" && (
					<DateTimeField
						{...field("endDate")}
						mode="date"
						optional
						hint={t("hiring.plan.endHint")}
					/>
				)}
				<TextField {...number("breakMinutes")} optional hint={t("hiring.plan.breakHint")} />
				{shop ? (
					<ShopSize shop={shop} />
				) : (
					<SwitchField {...field("fiveOrMoreStaff")} hint={t("hiring.plan.fiveHint")} />
				)}
			</Fold>
		</Panel>
	);
}
