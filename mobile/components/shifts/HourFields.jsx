import { useTranslation } from "../../src/locales/useTranslation";
import { DateTimeField, TextField } from "../form";

export function DateField({ form }) {
	const { t } = useTranslation();
	return <DateTimeField form={form} name="date" mode="date" label={t("shifts.field.date")} />;
}

export function BreakField({ form, hint }) {
	const { t } = useTranslation();
	const label = t("shifts.field.breakMinutes");
	return <TextField {...{ form, label, hint }} name="breakMinutes" inputMode="numeric" />;
}

/** Asks for the number of deliveries, but only if the shift pays a fee for each one. */
export function DeliveriesField({ form, shift }) {
	const { t } = useTranslation();
	if (!shift.terms.perDeliveryFee) return null;
	const label = t("shifts.field.deliveries");
	return <TextField form={form} name="deliveries" label={label} inputMode="numeric" />;
}
