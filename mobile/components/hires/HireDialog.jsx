import { useTranslation } from "react-i18next";
import { latestTermsOf } from "../../hooks/applications/seenTerms";
import { useApplicantCounts, useHiringForm } from "../../hooks/applications/useApplicants";
import { DateTimeField, FormDialog } from "../form";
import { Stack, Text } from "../ui";
import ChangedTerms from "./ChangedTerms";
import { LastDayField, ReportNoteField } from "./HireFields";
import TermLines from "./TermLines";

/** Hires the person on an applicant's `card`: the terms, the first day and where to report. */
export default function HireDialog({ card, onClose }) {
	const { t } = useTranslation();
	// The counts follow an edit made on another device while this is open; the card does not.
	const terms = useApplicantCounts({ postId: card.postId }).data?.post ?? latestTermsOf(card);
	const form = useHiringForm(card, terms, onClose);
	return (
		<FormDialog
			form={form}
			precious="reportNote"
			title={t("hires.make.title", { name: card.displayName })}
			submitLabel={t("hires.make.submit")}
			onClose={onClose}
		>
			<Stack gap="sm">
				<Text variant="label">
					{terms.title} · {terms.shopName}
				</Text>
				<TermLines terms={terms} />
				<Text variant="caption" tone="secondary">
					{t("hires.make.frozen")}
				</Text>
			</Stack>
			<ChangedTerms title={t("hires.make.changed")} before={card.post} after={terms} />
			<DateTimeField form={form} name="firstDay" mode="date" label={t("hires.firstDay")} />
			{form.formState.defaultValues.lastDay && <LastDayField form={form} />}
			<ReportNoteField form={form} />
		</FormDialog>
	);
}
