import { MAX_EXPERIENCES } from "@local-part-time-job/domain";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonths } from "../../utils/text/format";
import { categoryOptions } from "../../utils/text/options";
import { PickerField, RemovablePanel, TextField } from "../form";
import { Button } from "../ui";

/** From 12 months upwards, the hint repeats the number in years and months. */
function MonthsField(field) {
	const months = Number(useWatch({ control: field.form.control, name: field.name }));
	const hint = Number.isInteger(months) && months >= 12 ? formatMonths(months) : undefined;
	return <TextField {...field} inputMode="numeric" hint={hint} />;
}

/**
 * Edits a resume's past jobs. A job's category is never filled in by default, because the fit
 * checklist would count it as experience in that category.
 */
export default function ExperienceFields({ form }) {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({ control: form.control, name: "experiences" });
	return (
		<>
			{fields.map(({ id }, index) => {
				const title = t("people.resumes.job", { number: index + 1 });
				const field = (name) => ({
					form,
					name: `experiences.${index}.${name}`,
					label: t(`people.resumes.${name}`),
				});
				return (
					<RemovablePanel key={id} title={title} icon="briefcase" onRemove={() => remove(index)}>
						<TextField {...field("shop")} />
						<TextField {...field("role")} placeholder={t("people.resumes.rolePlaceholder")} />
						<MonthsField {...field("months")} />
						<PickerField {...field("category")} optional options={categoryOptions()} />
					</RemovablePanel>
				);
			})}
			{fields.length < MAX_EXPERIENCES && (
				<Button
					kind="dashed"
					icon="add"
					label={t("people.resumes.addJob")}
					onPress={() => append({ shop: "", role: "", months: "", category: null })}
				/>
			)}
		</>
	);
}
