import {
	DEAL_TYPES,
	LISTING_STATUSES,
	listingFilterForm,
	SHOP_CATEGORIES,
} from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { showToast } from "../../src/stores/useToastStore";
import { optionsOf } from "../../utils/options";
import { LISTING_HUES } from "../../utils/premisesFormat";
import { ChipsField, FieldFrame, SwitchField } from "../form";
import { Button, Dialog, Stack } from "../ui";
import AreaFields from "./AreaFields";
import MoneyField from "./MoneyField";

export default function ListingFilterSheet({ filters, onClose }) {
	const { t } = useTranslation();
	const form = useSchemaForm({ schema: listingFilterForm, defaultValues: filters.typed });
	// Not `form.submit`, which is for writes and is refused offline.
	const apply = form.handleSubmit(
		() => {
			filters.apply(form.getValues());
			onClose();
		},
		() => showToast("error", t("common.checkFields")),
	);
	function reset() {
		filters.reset();
		onClose();
	}
	const field = (name) => ({ form, name, label: t(`premises.filter.${name}`) });
	return (
		<Dialog
			sheet
			title={t("premises.filter.title")}
			onClose={onClose}
			footer={
				<>
					<Button kind="quiet" label={t("premises.filter.reset")} onPress={reset} />
					<Button grow label={t("premises.filter.apply")} onPress={apply} />
				</>
			}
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
		</Dialog>
	);
}
