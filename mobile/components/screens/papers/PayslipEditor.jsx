import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { usePayslipDraft, usePayslipForm } from "../../../hooks/papers/usePayslips";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatPeriod, nameOf } from "../../../utils/text/paperText";
import { DateTimeField, FormScreen } from "../../form";
import AllowanceFields from "../../papers/AllowanceFields";
import DeductionFields from "../../papers/DeductionFields";
import Questions from "../../papers/Questions";
import Receipt from "../../papers/Receipt";
import { QueryScreen } from "../../shared";
import { Banner, Button, Panel, Skeleton } from "../../ui";

const DEDUCTION_FIELDS = /^(family|children|percent|reportedPay|billed)/;

function Editor({ params, opening, title }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isOpen, setOpen] = useState(false);
	const { form, values, figures, problem, questions, isLoading } = usePayslipForm(params, opening, {
		onDone: ({ id }) => navigation.popTo("Payslip", { id }),
		onInvalid: (fields) => fields.some((name) => DEDUCTION_FIELDS.test(name)) && setOpen(true),
	});
	const date = (name) => (
		<DateTimeField form={form} name={name} mode="date" label={t(`papers.payslip.${name}`)} />
	);
	return (
		<FormScreen form={form} title={title} submitLabel={t("papers.payslip.issue")}>
			{params.replaces && <Banner message={t("papers.payslip.replacing")} />}
			{!values.from && <Banner hue="slate" message={t("papers.payslip.nothingDue")} />}
			{problem && <Banner hue="rose" icon="warning" message={problem} />}
			<Questions form={form} questions={questions} />
			{isLoading && <Skeleton />}
			{figures && (
				<Receipt
					figures={figures}
					household={values}
					note={`${nameOf(opening.data.workerName)} · ${formatPeriod(values)}`}
				/>
			)}
			<Panel title={t("papers.payslip.period")} icon="calendar">
				{date("from")}
				{date("to")}
				{date("payDate")}
			</Panel>
			<AllowanceFields form={form} unsettled={figures?.unsettledPremium} />
			{isOpen ? (
				<DeductionFields form={form} saving={values.hasDurunuri && figures?.durunuri.total} />
			) : (
				<Button kind="quiet" label={t("papers.option.open")} onPress={() => setOpen(true)} />
			)}
		</FormScreen>
	);
}

/**
 * The route's params are `hireId` and, optionally, either the dates `from` and `to` or the id of
 * the payslip that this one `replaces`.
 */
export default function PayslipEditor({ route: { params } }) {
	const { t } = useTranslation();
	const { hireId, from, to, replaces } = params;
	const opening = usePayslipDraft(hireId, { from, to, replaces });
	const title = t(replaces ? "papers.payslip.correct" : "papers.payslip.write");
	return (
		<QueryScreen query={opening} title={title}>
			{() => (
				<Editor
					key={[hireId, from, replaces].join()}
					params={params}
					opening={opening}
					title={title}
				/>
			)}
		</QueryScreen>
	);
}
