import { appealSchema, proofForm } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import {
	appealHold,
	appealSuspension,
	fetchCheck,
	fetchHolds,
	fetchStanding,
	fetchSuspension,
	sendProof,
} from "../../services/moderationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";

export const useStanding = () => useQuery({ queryKey: ["standing"], queryFn: fetchStanding });

/** Lists the holds on the user's own records: all of them, or only those on the ids in `about`. */
export const useHolds = (about) =>
	usePagedQuery(["standing", "holds", about], (cursor) => fetchHolds(about, cursor));

function useAppealForm(save, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: appealSchema,
		defaultValues: { note: "" },
		changes: ["moderation"],
		save,
		success: t("moderation.appeal.sent"),
		onDone,
	});
}

export const useHoldAppealForm = (id, onDone) =>
	useAppealForm((appeal) => appealHold(id, appeal), onDone);

export const useSuspensionAppealForm = (login, onDone) =>
	useAppealForm((appeal) => appealSuspension({ ...login, ...appeal }), onDone);

/**
 * `look(login)` fetches the reason for an account's suspension into `suspension`, and `close()`
 * clears it.
 */
export function useSuspension() {
	const [suspension, setSuspension] = useState(null);
	const { run } = useAction(async (login) => ({ ...(await fetchSuspension(login)), login }), {
		changes: [],
		onDone: setSuspension,
	});
	return { suspension, look: run, close: () => setSuspension(null) };
}

export const useCheck = (target) =>
	useQuery({ queryKey: ["standing", "check", target.id], queryFn: () => fetchCheck(target) });

export function useProofForm(target, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: proofForm,
		defaultValues: { photoUrl: null },
		changes: ["moderation"],
		save: (proof) => sendProof(target, proof),
		success: t("moderation.check.sent"),
		onDone,
	});
}
