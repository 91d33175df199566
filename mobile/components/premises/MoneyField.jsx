import { readManwon } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatMoney } from "../../utils/premisesFormat";
import { TextField } from "../form";

/** Money in 만원 or as "1억 2천", echoed as it is typed. It keeps the full keyboard, for 억 and 천. */
export default function MoneyField({ form, name, ...field }) {
	const { t } = useTranslation();
	const amount = readManwon(useWatch({ control: form.control, name }));
	return (
		<TextField
			form={form}
			name={name}
			label={t(`premises.field.${name}`)}
			hint={amount === null ? t("premises.moneyHint") : `= ${formatMoney(amount)}`}
			autoCorrect={false}
			{...field}
		/>
	);
}
