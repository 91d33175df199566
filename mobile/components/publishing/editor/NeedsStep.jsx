import { CATALOGUE, tradeFieldsOf } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatMonths } from "../../../utils/text/format";
import { optionsOf } from "../../../utils/text/options";
import { listLabels } from "../../../utils/text/peopleText";
import { ChipsField, PickerField, SwitchField } from "../../form";
import { Fold, Panel } from "../../ui";
import TradeField from "./TradeField";

const EXPERIENCE_MONTHS = [0, 3, 6, 12, 24, 36, 60, 120];

export default function NeedsStep({ editor: { form, values, set } }) {
	const { t } = useTranslation();
	const { icon, certificates } = CATALOGUE[values.category];
	const tradeFields = tradeFieldsOf(values);
	const field = (name) => ({ form, name, label: t(`posts.field.${name}`) });
	// A post made through the API may ask for any number of months.
	const months = [...new Set([...EXPERIENCE_MONTHS, values.minExperienceMonths])].sort(
		(a, b) => a - b,
	);

	/** A certificate is required or preferred, so choosing it in one list takes it off the other. */
	const certificateList = (name, other) => (
		<ChipsField
			optional
			{...field(name)}
			options={optionsOf("trade.certificate", certificates)}
			onPick={(chosen) => set({ [other]: values[other].filter((id) => !chosen.includes(id)) })}
		/>
	);

	const chosen = listLabels("trade.certificate", [
		...values.requiredCertificates,
		...values.preferredCertificates,
	]);

	return (
		<>
			{tradeFields.length > 0 && (
				<Panel icon={icon} title={t(`trade.category.${values.category}`)} gap="lg">
					{tradeFields.map((name) => (
						<TradeField key={name} form={form} name={name} />
					))}
				</Panel>
			)}
			<Panel icon="checkmark-circle" title={t("posts.needs")} gap="lg">
				<PickerField
					{...field("minExperienceMonths")}
					options={months.map((value) => ({
						value,
						label: value
							? t("posts.atLeast", { time: formatMonths(value) })
							: t("posts.anyExperience"),
					}))}
					onPick={(least) => least > 0 && set({ beginnersWelcome: false })}
				/>
				{values.minExperienceMonths === 0 && <SwitchField {...field("beginnersWelcome")} />}
				<SwitchField
					{...field("healthCertificateRequired")}
					hint={t("publishing.hint.healthCertificate")}
				/>
				{certificates.length > 0 && (
					<Fold
						label={t("people.fields.certificates")}
						hint={chosen || t("publishing.editor.noCertificates")}
					>
						{certificateList("requiredCertificates", "preferredCertificates")}
						{certificateList("preferredCertificates", "requiredCertificates")}
					</Fold>
				)}
			</Panel>
			<Panel icon="gift" title={t("publishing.editor.perks")}>
				<SwitchField {...field("mealsProvided")} />
				<SwitchField {...field("uniformProvided")} />
			</Panel>
		</>
	);
}
