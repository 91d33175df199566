import {
	DEAL_TYPES,
	LISTING_STATUSES,
	listingFilterForm,
	SHOP_CATEGORIES,
} from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { optionsOf } from "../../utils/options";
import { LISTING_HUES } from "../../utils/premisesFormat";
import { ChipsField, FieldFrame, FormDialog, SwitchField } from "../form";
import { Button, Stack } from "../ui";
import AreaFields from "./AreaFields";
import MoneyField from "./MoneyField";

export default function ListingFilterSheet({ filters, onClose }) {
	const { t } = useTranslation();
	const form = useSchemaForm({
		schema: listingFilterForm,
		defaultValues: filters.typed,
		onDone() {
			filters.apply(form.getValues());
			onClose();
		},
	});
	function reset() {
		filters.reset();
		onClose();
	}
	const field = (name) => ({ form, name, label: t(`premises.filter.${name}`) });
	return (
		<FormDialog
			form={form}
			title={t("premises.filter.title")}
			submitLabel={t("premises.filter.apply")}
			secondary={<Button kind="quiet" label={t("premises.filter.reset")} onPress={reset} />}
			onClose={onClose}
		>
			<ChipsField
				form={form}
				name="dealType"
				label={t("premises.field.dealType")}
				options={optionsOf("premises.deal", DEAL_TYPES)}
			/>
			<FieldFrame hint={t("premises.filter.priceHint")}>
				<Stack row align="flex-start">
					<MoneyField grow {...field("minPrice")} />
					<MoneyField grow {...field("maxPrice")} />
				</Stack>
			</FieldFrame>
			<MoneyField {...field("maxRent")} />
			<AreaFields form={form} fields={["minArea", "maxArea"].map(field)} />
			<SwitchField {...field("groundFloor")} />
			<SwitchField form={form} name="noKeyMoney" label={t("premises.noKeyMoney")} />
			<ChipsField
				form={form}
				name="trade"
				label={t("premises.field.trade")}
				options={optionsOf("trade.venue", SHOP_CATEGORIES)}
			/>
			<ChipsField
				form={form}
				name="status"
				label={t("premises.field.status")}
				options={optionsOf("premises.status", LISTING_STATUSES).map((option) => ({
					...option,
					hue: LISTING_HUES[option.value],
				}))}
			/>
		</FormDialog>
	);
}
