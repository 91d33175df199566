import {
	DEAL_TYPES,
	LISTING_STATUSES,
	listingFilterForm,
	SHOP_CATEGORIES,
} from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/shared/useSchemaForm";
import { optionsOf } from "../../utils/text/options";
import { LISTING_HUES } from "../../utils/text/listingText";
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
	const field = (name) => ({ form, name, label: t(`listings.filter.${name}`) });
	return (
		<FormDialog
			form={form}
			title={t("listings.filter.title")}
			submitLabel={t("listings.filter.apply")}
			secondary={<Button kind="quiet" label={t("listings.filter.reset")} onPress={reset} />}
			onClose={onClose}
		>
			<ChipsField
				form={form}
				name="dealType"
				label={t("listings.field.dealType")}
				options={optionsOf("listings.deal", DEAL_TYPES)}
			/>
			<FieldFrame hint={t("listings.filter.priceHint")}>
				<Stack row align="flex-start">
					<MoneyField grow {...field("minPrice")} />
					<MoneyField grow {...field("maxPrice")} />
				</Stack>
			</FieldFrame>
			<MoneyField {...field("maxRent")} />
			<AreaFields form={form} fields={["minArea", "maxArea"].map(field)} />
			<SwitchField {...field("groundFloor")} />
			<SwitchField form={form} name="noKeyMoney" label={t("listings.noKeyMoney")} />
			<ChipsField
				form={form}
				name="trade"
				label={t("listings.field.trade")}
				options={optionsOf("trade.venue", SHOP_CATEGORIES)}
			/>
			<ChipsField
				form={form}
				name="status"
				label={t("listings.field.status")}
				options={optionsOf("listings.status", LISTING_STATUSES).map((option) => ({
					...option,
					hue: LISTING_HUES[option.value],
				}))}
			/>
		</FormDialog>
	);
}
