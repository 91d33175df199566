import { reportForm, TOPICS } from "@local-part-time-job/domain";
import { blockUser, fetchBlocks, sendReport, unblockUser } from "../../services/safetyService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";

export function useReportForm(target, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: reportForm,
		defaultValues: { targetType: target.type, targetId: target.id, reason: "", details: "" },
		changes: [],
		save: sendReport,
		success: t("safety.report.sent"),
		onDone,
	});
}

export function useBlock(userId, onDone) {
	const { t } = useTranslation();
	return useAction(() => blockUser(userId), {
		changes: TOPICS,
		ask: {
			title: t("safety.block.ask"),
			message: t("safety.block.effect"),
			confirmLabel: t("safety.block.action"),
			destructive: true,
		},
		success: t("safety.block.done"),
		onDone,
	});
}

export function useUnblock(userId) {
	const { t } = useTranslation();
	return useAction(() => unblockUser(userId), {
		changes: TOPICS,
		success: t("safety.blocked.lifted"),
	});
}

export const useBlockedUsers = () => usePagedQuery(["blocks"], fetchBlocks);
