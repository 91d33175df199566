import { HEALTH_REMINDER_DAYS, tradeChoicesOf } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { optionsOf } from "../../utils/text/options";
import { ChipsField, DateTimeField } from "../form";
import CertificatesField from "./CertificatesField";

const LABELS = { skills: "trade.skill", licences: "trade.licence", vehicles: "trade.vehicle" };

function TradeList({ form, name, choices, onlyWithin }) {
	const { t } = useTranslation();
	const chosen = useWatch({ control: form.control, name });
	const options = optionsOf(
		LABELS[name],
		onlyWithin ? choices : [...new Set([...choices, ...chosen])],
	);
	if (options.length === 0) return null;
	return (
		<ChipsField form={form} name={name} label={t(`people.fields.${name}`)} options={options} />
	);
}

/**
 * Draws the fields that a profile and a resume share, offering the options that suit `categories`.
 * Options chosen earlier from other categories stay visible so that they can be removed. With
 * `onlyWithin` they are hidden, for a record that drops them when it is saved.
 */
export default function QualificationFields({ form, categories, certificatesName, onlyWithin }) {
	const { t } = useTranslation();
	const choices = tradeChoicesOf(categories);
	return (
		<>
			{Object.keys(LABELS).map((name) => (
				<TradeList
					key={name}
					form={form}
					name={name}
					choices={choices[name]}
					onlyWithin={onlyWithin}
				/>
			))}
			<CertificatesField form={form} name={certificatesName} categories={categories} />
			<DateTimeField
				form={form}
				name="healthCertificateExpiresOn"
				mode="date"
				optional
				label={t("people.health.label")}
				hint={t("people.health.hint", { days: HEALTH_REMINDER_DAYS })}
			/>
		</>
	);
}
