import { caseDecisionSchema } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import {
	decideCase,
	fetchCase,
	fetchCases,
	fetchOperatorLog,
} from "../../services/moderationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";

/** Other people's reports and messages are not left on an operator's phone. */
const UNSTORED = { meta: { stored: false } };

/** `list` is "open", "closed" or "log". */
export const useConsoleList = (list) =>
	usePagedQuery(
		["console", list],
		(cursor) => (list === "log" ? fetchOperatorLog(cursor) : fetchCases(list, cursor)),
		UNSTORED,
	);

export const useCase = (id) =>
	useQuery({ queryKey: ["console", "case", id], queryFn: () => fetchCase(id), ...UNSTORED });

export function useDecisionForm(id, { action, reason }, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: caseDecisionSchema,
		defaultValues: { action, reason, note: "" },
		changes: ["moderation", "listings", "posts", "shops"],
		save: (decision) => decideCase(id, decision),
		success: t("moderation.console.decided"),
		onDone,
	});
}
