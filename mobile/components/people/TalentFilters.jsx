import { tradeItems } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonths } from "../../utils/text/format";
import { categoryOptions, optionsOf, periodOptions } from "../../utils/text/options";
import { listLabels } from "../../utils/text/peopleText";
import { FieldFrame } from "../form";
import { Button, Chips, Dialog, Fold, SwitchRow } from "../ui";

const LEAST_MONTHS = [3, 6, 12, 24, 36, 60];

/** Shows all the filters of Talent search in a sheet. The list behind it updates on each change. */
export default function TalentFilters({ filters, onClose }) {
	const { t } = useTranslation();
	const { values, change, clear } = filters;
	const categories = values.category.length > 0 ? values.category : undefined;

	const chips = (name, label, options, { single, hint } = {}) => (
		<FieldFrame label={label} hint={hint}>
			<Chips
				{...{ label, options, single }}
				value={values[name]}
				onChange={(value) => change({ [name]: value })}
			/>
		</FieldFrame>
	);
	const specialties = tradeItems("specialties", values.category);
	const certificates = tradeItems("certificates", categories);
	const footer = (
		<>
			<Button kind="quiet" label={t("people.search.clear")} onPress={clear} />
			<Button grow label={t("common.done")} onPress={onClose} />
		</>
	);

	return (
		<Dialog sheet title={t("people.search.filters")} onClose={onClose} footer={footer}>
			{chips("category", t("people.fields.categories"), categoryOptions(), {
				hint: categories ? undefined : t("people.search.specialtyHint"),
			})}
			{specialties.length > 0 &&
				chips(
					"specialty",
					t("people.fields.specialties"),
					optionsOf("trade.specialty", specialties),
				)}
			{chips("period", t("people.fields.periods"), periodOptions())}
			{chips(
				"minExperienceMonths",
				t("people.search.experience"),
				LEAST_MONTHS.map((value) => ({
					value,
					label: t("people.search.atLeast", { span: formatMonths(value) }),
				})),
				{ single: true },
			)}
			<SwitchRow
				label={t("people.search.health")}
				value={values.healthCertificate}
				onChange={(isOn) => change({ healthCertificate: isOn || null })}
			/>
			{certificates.length > 0 && (
				<Fold
					label={t("people.fields.certificates")}
					hint={listLabels("trade.certificate", values.certificate)}
				>
					<Chips
						label={t("people.fields.certificates")}
						options={optionsOf("trade.certificate", certificates)}
						value={values.certificate}
						onChange={(certificate) => change({ certificate })}
					/>
				</Fold>
			)}
		</Dialog>
	);
}
