import { useState } from "react";
import { useTranslation } from "react-i18next";
import { categoryOptions } from "../../utils/text/options";
import { FieldFrame } from "../form";
import { Chips, Panel } from "../ui";
import QualificationFields from "./QualificationFields";

/** A resume has no category: those `suggested`, or her own choice, only decide what is offered. */
export default function ResumeQualifications({ form, suggested }) {
	const { t } = useTranslation();
	const [chosen, choose] = useState(null);
	const categories = chosen ?? suggested;
	const label = t("people.resumes.trades");
	return (
		<Panel title={t("people.resumes.qualifications")} icon="ribbon" gap="lg">
			<FieldFrame label={label} hint={t("people.resumes.tradesHint")}>
				<Chips label={label} options={categoryOptions()} value={categories} onChange={choose} />
			</FieldFrame>
			<QualificationFields form={form} categories={categories} certificatesName="certifications" />
		</Panel>
	);
}
