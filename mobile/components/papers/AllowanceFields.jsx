import { MOST_ALLOWANCES } from "@local-part-time-job/domain";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { RemovablePanel, SwitchField, TextField } from "../form";
import { Banner, Button } from "../ui";

/**
 * Edits a payslip's allowances. `unsettled` is a holiday premium that the law does not clearly
 * require, and the owner is offered it as an allowance to add.
 */
export default function AllowanceFields({ form, unsettled }) {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({ control: form.control, name: "allowances" });
	const add = (name, amount) => () => append({ name, amount, taxFree: false });
	const premium = t("papers.item.holiday");
	return (
		<>
			{unsettled > 0 && !fields.some(({ name }) => name === premium) && (
				<Banner
					message={`${t("hiring.pay.unsettled")} ${formatWon(unsettled)}\n${t("hiring.pay.unsettledHint")}`}
				>
					<Button
						kind="link"
						label={t("papers.option.addPremium")}
						onPress={add(premium, unsettled)}
					/>
				</Banner>
			)}
			{fields.map(({ id }, index) => {
				const title = t("papers.option.allowance", { number: index + 1 });
				const field = (name) => ({
					form,
					name: `allowances.${index}.${name}`,
					label: t(`papers.option.${name}`),
				});
				return (
					<RemovablePanel key={id} title={title} icon="add-circle" onRemove={() => remove(index)}>
						<TextField {...field("name")} />
						<TextField {...field("amount")} inputMode="numeric" />
						<SwitchField {...field("taxFree")} hint={t("papers.option.taxFreeHint")} />
					</RemovablePanel>
				);
			})}
			{fields.length < MOST_ALLOWANCES && (
				<Button
					kind="dashed"
					icon="add"
					label={t("papers.option.addAllowance")}
					onPress={add("", "")}
				/>
			)}
		</>
	);
}
