import { contractSchema, signatureSchema } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { fetchContractDraft, offerContract, signContract } from "../../services/paperService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useSchemaForm } from "../shared/useSchemaForm";

export const useContractDraft = (hireId) =>
	useQuery({
		queryKey: ["contracts", "draft", hireId],
		queryFn: () => fetchContractDraft(hireId),
		// A form starts from this answer, so a cached one from an earlier visit must not be used.
		gcTime: 0,
		meta: { stored: false },
	});

export function useContractForm(hireId, { facts, answers, basis }, options) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: contractSchema(facts),
		defaultValues: answers,
		save: (values) => offerContract(hireId, { ...values, basis }),
		changes: ["contracts"],
		success: t("papers.contract.sent"),
		...options,
	});
}

export function useSignatureForm(id) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: signatureSchema,
		defaultValues: { name: "", address: "", phone: "", receivesInApp: false },
		save: (signature) => signContract(id, signature),
		changes: ["contracts", "notices"],
		success: t("papers.contract.signedNow"),
	});
}
