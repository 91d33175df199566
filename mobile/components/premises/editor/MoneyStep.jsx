import { DEAL_TYPES, typedTransferPrice } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { optionsOf } from "../../../utils/options";
import { formatMoney } from "../../../utils/premisesFormat";
import { PillsField, SwitchField } from "../../form";
import { LabelledValue, Panel, Text } from "../../ui";
import MoneyField from "../MoneyField";
import { useListingField } from "./useListingField";

function TransferFields({ form }) {
	const { t } = useTranslation();
	const field = useListingField(form);
	const [deposit, keyMoney, noKeyMoney] = useWatch({
		control: form.control,
		name: ["deposit", "keyMoney", "noKeyMoney"],
	});
	const price = typedTransferPrice({ deposit, keyMoney, noKeyMoney });
	return (
		<>
			<MoneyField {...field("deposit")} />
			{!noKeyMoney && <MoneyField {...field("keyMoney")} />}
			<SwitchField form={form} name="noKeyMoney" label={t("premises.noKeyMoney")} />
			<Panel>
				<LabelledValue
					strong
					label={t("premises.price.lease_transfer")}
					value={price === null ? t("premises.unknown") : formatMoney(price)}
					hint={t("premises.editor.priceHint")}
				/>
			</Panel>
			<MoneyField {...field("monthlyRent")} />
		</>
	);
}

export default function MoneyStep({ form }) {
	const { t } = useTranslation();
	const field = useListingField(form);
	const isSale = useWatch({ control: form.control, name: "dealType" }) === "sale";
	return (
		<>
			<PillsField
				{...field("dealType")}
				options={optionsOf("premises.deal", DEAL_TYPES)}
				hint={t("premises.moneyHint")}
			/>
			{isSale ? <MoneyField {...field("price")} /> : <TransferFields form={form} />}
			<MoneyField optional {...field("maintenanceFee")} />
			<MoneyField optional {...field("monthlySales")} />
			<MoneyField optional {...field("monthlyProfit")} />
			<Text variant="caption" tone="muted">
				{t("premises.editor.ownFigures")}
			</Text>
		</>
	);
}
