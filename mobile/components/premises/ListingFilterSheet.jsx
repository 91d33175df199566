import {
	DEAL_TYPES,
	LISTING_STATUSES,
	listingFilterForm,
	listingFiltersAsTyped,
	SHOP_CATEGORIES,
} from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { optionsOf } from "../../utils/options";
import { LISTING_HUES } from "../../utils/premisesFormat";
import { ChipsField, SwitchField } from "../form";
import { Button, Dialog, Stack } from "../ui";
import AreaFields from "./AreaFields";
import MoneyField from "./MoneyField";

export default function ListingFilterSheet({ filters, onChange, onClose }) {
	const { t } = useTranslation();
	const form = useSchemaForm({
		schema: listingFilterForm,
		defaultValues: listingFiltersAsTyped(filters),
	});
	function apply(chosen) {
		onChange(chosen);
		onClose();
	}
	const labelled = (name) => ({ name, label: t(`premises.filter.${name}`) });
	return (
		<Dialog
			sheet
			title={t("premises.filter.title")}
			onClose={onClose}
			footer={
				<>
					<Button kind="quiet" label={t("premises.filter.reset")} onPress={() => apply({})} />
					<Button grow label={t("premises.filter.apply")} onPress={form.handleSubmit(apply)} />
				</>
			}
		>
			<ChipsField
				form={form}
				name="dealType"
				label={t("premises.field.dealType")}
				options={optionsOf("premises.deal", DEAL_TYPES)}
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
			<Stack row align="flex-start">
				<MoneyField grow form={form} {...labelled("minPrice")} />
				<MoneyField grow form={form} {...labelled("maxPrice")} />
			</Stack>
			<MoneyField form={form} {...labelled("maxRent")} />
			<AreaFields form={form} fields={["minArea", "maxArea"].map(labelled)} />
			<SwitchField form={form} {...labelled("groundFloor")} />
			<SwitchField form={form} name="noKeyMoney" label={t("premises.noKeyMoney")} />
			<ChipsField
				form={form}
				name="trade"
				label={t("premises.field.trade")}
				options={optionsOf("trade.venue", SHOP_CATEGORIES)}
			/>
		</Dialog>
	);
}
