import {
	isOneDay,
	isPaidHourly,
	PAY_TYPES,
	payFieldOf,
	wageFloor,
} from "@local-part-time-job/domain";
import { amountAt } from "../../../hooks/publishing/postValues";
import { useConfig } from "../../../hooks/shared/useConfig";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatWon, today } from "../../../utils/text/format";
import { optionsOf } from "../../../utils/text/options";
import { PillsField, SwitchField, TextField } from "../../form";
import { Stack } from "../../ui";

/** Asks for the pay type, the amount and the headcount, and shows the legal minimum as a hint. */
export default function PayFields({ editor: { form, values, shop, followPayType } }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const { payType = "hourly" } = values;
	const types = PAY_TYPES.filter(
		(type) => type === payType || type !== "monthly" || !isOneDay(values),
	);
	const least = amountAt(values, shop, wageFloor(values, today(), rates));
	const leastText = isPaidHourly(values)
		? "publishing.editor.wageHint"
		: "publishing.editor.amountHint";

	return (
		<>
			<PillsField
				form={form}
				name="payType"
				label={t("publishing.editor.payType")}
				hint={!isPaidHourly(values) && t(`posts.payCovers.${payType}`)}
				options={optionsOf("posts.payType", types)}
				onPick={followPayType}
			/>
			<Stack row align="flex-start">
				<TextField
					key={payFieldOf(values)}
					grow
					form={form}
					name={payFieldOf(values)}
					label={t(`publishing.editor.pay.${payType}`)}
					hint={least && t(leastText, { wage: formatWon(least) })}
					inputMode="numeric"
				/>
				<TextField
					grow
					form={form}
					name="headcount"
					label={t("posts.field.headcount")}
					inputMode="numeric"
				/>
			</Stack>
			{payType !== "monthly" && (
				<SwitchField
					form={form}
					name="paidSameDay"
					label={t("posts.field.paidSameDay")}
					hint={t("publishing.hint.paidSameDay")}
				/>
			)}
		</>
	);
}
