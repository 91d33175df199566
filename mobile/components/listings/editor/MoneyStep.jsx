import { DEAL_TYPES, readProfit, typedTransferPrice } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../../src/locales/useTranslation";
import { optionsOf } from "../../../utils/text/options";
import { formatMoney } from "../../../utils/text/listingText";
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
			<SwitchField form={form} name="noKeyMoney" label={t("listings.noKeyMoney")} />
			<Panel>
				<LabelledValue
					strong
					label={t("listings.price.lease_transfer")}
					value={price === null ? t("listings.unknown") : formatMoney(price)}
					hint={t("listings.editor.priceHint")}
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
				options={optionsOf("listings.deal", DEAL_TYPES)}
				hint={t("listings.moneyHint")}
			/>
			{isSale ? <MoneyField {...field("price")} /> : <TransferFields form={form} />}
			<MoneyField optional {...field("maintenanceFee")} />
			<MoneyField optional {...field("monthlySales")} />
			<MoneyField
				optional
				{...field("monthlyProfit")}
				read={readProfit}
				hint={t("listings.editor.lossHint")}
			/>
			<Text variant="caption" tone="muted">
				{t("listings.editor.ownFigures")}
			</Text>
		</>
	);
}
