import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { categoryOptions } from "../../utils/text/options";
import { ChipsField } from "../form";
import { Panel } from "../ui";
import QualificationFields from "./QualificationFields";

/**
 * Asks which categories a resume is for, and offers the skills and certificates of those and of the
 * `suggested` categories.
 */
export default function ResumeQualifications({ form, suggested }) {
	const { t } = useTranslation();
	const wanted = useWatch({ control: form.control, name: "categories" }) ?? [];
	const categories = [...new Set([...wanted, ...suggested])];
	return (
		<Panel title={t("people.resumes.qualifications")} icon="ribbon" gap="lg">
			<ChipsField
				form={form}
				name="categories"
				label={t("people.resumes.trades")}
				hint={t("people.resumes.tradesHint")}
				options={categoryOptions()}
			/>
			<QualificationFields form={form} categories={categories} certificatesName="certifications" />
		</Panel>
	);
}
