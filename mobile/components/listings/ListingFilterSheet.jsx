import {
	DEAL_TYPES,
	LISTING_STATUSES,
	listingFilterForm,
	SHOP_CATEGORIES,
} from "@local-part-time-job/domain";
import { useSchemaForm } from "../../hooks/shared/useSchemaForm";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { optionsOf } from "../../utils/text/options";
import { LISTING_HUES } from "../../utils/text/listingText";
import { ChipsField, FieldFrame, FormDialog, SwitchField } from "../form";
import { Button, Stack } from "../ui";
import AreaFields from "./AreaFields";
import MoneyField from "./MoneyField";

export default function ListingFilterSheet({ filters, onClose }) {
	const { t } = useTranslation();
	const styles = useStyles();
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
				<Stack row wrap align="flex-start">
					{["minPrice", "maxPrice"].map((name) => (
						<Stack key={name} style={styles.bound}>
							<MoneyField {...field(name)} />
						</Stack>
					))}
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

const useStyles = makeStyles(({ type }) => ({
	// The two share a line until the text is too large for an amount to fit in half of it.
	bound: { flexGrow: 1, flexBasis: 8 * type.input.fontSize },
}));
