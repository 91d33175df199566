import { QUICK_EXPERIENCE_MONTHS } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonths } from "../../utils/text/format";
import { ChipsField, DateTimeField } from "../form";
import { Panel, Text } from "../ui";

/** Asks a seeker who has no resume a few questions, from which the first one is made. */
export default function QuickResume({ form, category }) {
	const { t } = useTranslation();
	const hasCertificate = useWatch({ control: form.control, name: "hasHealthCertificate" });
	const lengths = QUICK_EXPERIENCE_MONTHS.map((months) => ({
		value: months,
		label:
			months > 0 ? t("posts.atLeast", { time: formatMonths(months) }) : t("finding.resume.first"),
	}));
	return (
		<Panel title={t("finding.resume.heading")} icon="document-text">
			<Text variant="caption" tone="secondary">
				{t("finding.resume.hint")}
			</Text>
			<ChipsField
				single
				form={form}
				name="months"
				label={t("finding.resume.experience", { trade: t(`trade.category.${category}`) })}
				options={lengths}
			/>
			<ChipsField
				single
				form={form}
				name="hasHealthCertificate"
				label={t("posts.term.healthCertificate")}
				options={[
					{ value: true, label: t("finding.resume.have") },
					{ value: false, label: t("finding.resume.haveNot") },
				]}
			/>
			{hasCertificate && (
				<DateTimeField
					optional
					form={form}
					name="healthCertificateExpiresOn"
					mode="date"
					label={t("people.health.label")}
				/>
			)}
		</Panel>
	);
}
