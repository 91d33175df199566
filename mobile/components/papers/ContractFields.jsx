import { hasNightWork, PAY_METHODS } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWeekday, WEEK_ORDER } from "../../utils/text/format";
import { PickerField, PillsField, SwitchField, TextField } from "../form";

/**
 * Draws the fields that the owner fills in for a contract. Unless `isOpen`, it shows only the
 * `missing` ones and the questions about age.
 */
export default function ContractFields({ form, facts, missing, isOpen }) {
	const { t } = useTranslation();
	const isUnder18 = useWatch({ control: form.control, name: "isUnder18" });
	const field = (name) => ({ form, name, label: t(`papers.answer.${name}`) });
	const hinted = (name) => ({ ...field(name), hint: t(`papers.answer.${name}Hint`) });
	const asks = (name) => isOpen || missing.includes(name);
	const methods = PAY_METHODS.map((value) => ({ value, label: t(`papers.answer.${value}`) }));
	const days = WEEK_ORDER.map((value) => ({
		value,
		label: t("common.days.one", { day: formatWeekday(value) }),
	}));
	return (
		<>
			{asks("ownerName") && <TextField {...hinted("ownerName")} />}
			{asks("payday") && !facts.isPaidDaily && (
				<TextField {...hinted("payday")} inputMode="numeric" />
			)}
			{asks("payMethod") && <PillsField {...field("payMethod")} options={methods} />}
			{isOpen && (
				<>
					<TextField {...field("duties")} />
					{!facts.exempt.weeklyHoliday && (
						<PickerField {...field("weeklyHoliday")} options={days} />
					)}
					<TextField {...field("ownerPhone")} optional inputMode="tel" />
					<TextField {...field("extraPay")} optional multiline max={300} />
					<TextField {...hinted("workRules")} optional multiline max={1000} />
				</>
			)}
			{!facts.adultsOnly && <SwitchField {...field("isUnder18")} />}
			{isUnder18 && (
				<>
					<TextField {...field("guardianName")} />
					<SwitchField checkbox {...field("hasGuardianPapers")} />
					{(isOpen || hasNightWork(facts)) && <SwitchField checkbox {...field("hasPermit")} />}
				</>
			)}
		</>
	);
}
