import {
	check,
	figuresWith,
	InvalidInput,
	payslipOptions,
	PAYSLIPS_AT_ONCE,
	payslipSchema,
	sumOf,
	tryCheck,
} from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import {
	fetchEarnings,
	fetchPayroll,
	fetchPayslipDraft,
	issuePayslip,
	issuePayslips,
	markPayslip,
} from "../../services/paperService";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon, today } from "../../utils/text/format";
import { useAction } from "../shared/useAction";
import { useConfig } from "../shared/useConfig";
import { useSchemaForm } from "../shared/useSchemaForm";

/**
 * `query` may hold the dates `from` and `to`, and the id of the payslip that the draft `replaces`.
 */
export const usePayslipDraft = (hireId, query, options) =>
	useQuery({
		queryKey: ["payslips", "draft", hireId, query],
		queryFn: () => fetchPayslipDraft(hireId, query),
		// A form starts from this answer, so a cached one from an earlier visit must not be used.
		gcTime: 0,
		meta: { stored: false },
		...options,
	});

/**
 * Keeps only the options that are valid so far, so that the preview does not vanish while one of
 * them is half typed.
 */
function readableOptions({ allowances, ...values }) {
	const isReadable = ([name, value]) => !tryCheck(payslipOptions, { [name]: value }).error;
	return check(payslipOptions, {
		...Object.fromEntries(Object.entries(values).filter(isReadable)),
		allowances: allowances.filter((allowance) => isReadable(["allowances", [allowance]])),
	});
}

/** Returns `{ figures }`, or `{ problem }` if the hours or the household are invalid. */
function previewOf(work, values, rates, language) {
	try {
		return { figures: figuresWith(work, readableOptions(values), rates) };
	} catch (error) {
		if (error instanceof InvalidInput) return { problem: Object.values(error.fields(language))[0] };
		throw error;
	}
}

/**
 * Builds the payslip's form from the `opening` draft. A new draft is fetched when the dates change,
 * and the `figures` are worked out on the device as the owner types.
 */
export function usePayslipForm({ hireId, replaces }, opening, options) {
	const { t, i18n } = useTranslation();
	const { rates } = useConfig();
	const [start] = useState(opening.data);
	const form = useSchemaForm({
		schema: payslipSchema,
		defaultValues: {
			...start.options,
			from: start.work?.from ?? null,
			to: start.work?.to ?? null,
			payDate: start.payDate ?? today(),
			despiteDisputes: false,
		},
		save: (fields, { seenNet }) => issuePayslip(hireId, { ...fields, replaces, seenNet }),
		changes: ["payslips"],
		success: t("papers.payslip.issued"),
		...options,
	});
	const values = useWatch({ control: form.control });
	const { from, to } = values;
	const isAsOpened = from === opening.data.work?.from && to === opening.data.work?.to;
	const dated = usePayslipDraft(
		hireId,
		{ from, to, replaces },
		{ enabled: Boolean(from && to) && !isAsOpened },
	);
	const draft = isAsOpened ? opening : dated;
	const { work, questions = [] } = (!draft.isError && draft.data) || {};
	const refusal =
		draft.error && (Object.values(draft.error.fields ?? {})[0] ?? draft.error.message);
	const { figures, problem } = work
		? previewOf(work, values, rates, i18n.language)
		: { problem: refusal };
	return {
		form: { ...form, submit: () => form.submit({ seenNet: figures?.net }) },
		...{ values, figures, problem, questions },
		isLoading: draft.isLoading,
	};
}

/** The owner calls `run({ paid })`, and the worker calls `run({ received })`. */
export const usePayslipMark = (id) =>
	useAction((marks) => markPayslip(id, marks), { changes: ["payslips"] });

export const usePayroll = (query) =>
	useQuery({ queryKey: ["payslips", "payroll", query], queryFn: () => fetchPayroll(query) });

/** Issues a payslip for each of the payroll's `rows`, after asking. */
export function usePayrollIssuing(rows) {
	const { t } = useTranslation();
	const items = rows.map(({ hireId, from, to, payDate, net }) => ({
		hireId,
		from,
		to,
		payDate,
		seenNet: net,
	}));
	async function issue() {
		for (let start = 0; start < items.length; start += PAYSLIPS_AT_ONCE)
			await issuePayslips(items.slice(start, start + PAYSLIPS_AT_ONCE));
	}
	return useAction(issue, {
		changes: ["payslips"],
		ask: {
			title: t("papers.payroll.ask", { total: rows.length }),
			message: t("papers.payroll.askHint", { net: formatWon(sumOf(rows, "net")) }),
			confirmLabel: t("papers.payslip.issue"),
		},
		success: t("papers.payslip.issued"),
	});
}

export const useEarnings = (month) =>
	useQuery({ queryKey: ["payslips", "earnings", month], queryFn: () => fetchEarnings(month) });
