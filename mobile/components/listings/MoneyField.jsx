import { readManwon } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMoney } from "../../utils/text/listingText";
import { TextField } from "../form";

/**
 * A field for an amount that is typed in 만원 or as "1억 2천". Its hint shows how the text was
 * understood. It uses the full keyboard, so that 억 and 천 can be typed.
 */
export default function MoneyField({ read = readManwon, hint, ...field }) {
	const { t } = useTranslation();
	const amount = read(useWatch({ control: field.form.control, name: field.name }));
	return (
		<TextField
			placeholder={t("listings.moneyUnit")}
			hint={amount === null ? hint : `= ${formatMoney(amount)}`}
			autoCorrect={false}
			{...field}
		/>
	);
}
