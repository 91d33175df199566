import { latestTermsOf } from "../../hooks/applications/seenTerms";
import { useApplicantCounts, useHiringForm } from "../../hooks/applications/useApplicants";
import { useTranslation } from "../../src/locales/useTranslation";
import { DateTimeField, FormDialog } from "../form";
import { Stack, Text } from "../ui";
import ChangedTerms from "./ChangedTerms";
import { LastDayField, ReportNoteField } from "./HireFields";
import TermLines from "./TermLines";

/**
 * Shows the terms on which the seeker on `card` will be hired, and asks for the first day and where
 * to report.
 */
export default function HireDialog({ card, onClose }) {
	const { t } = useTranslation();
	// The terms come from the counts query, because it is fetched again if the post is edited on
	// another device while this dialog is open. The `card` prop would not change.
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
