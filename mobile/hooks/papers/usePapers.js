import { useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchDue, fetchPaper, fetchPapers, fetchWorkRecords } from "../../services/paperService";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { sharePage } from "../../utils/device/printPage";
import { recordsPage } from "../../utils/text/paperPages";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useQueryData } from "../shared/useQueryData";

const NOTHING_DUE = { withoutContract: [], withoutPayslip: [], toSign: [] };

export const useDue = () =>
	useQueryData({ queryKey: ["papersDue"], queryFn: fetchDue }) ?? NOTHING_DUE;

/** `kind` is "contracts" or "payslips". */
export const usePapers = (kind, filter) =>
	usePagedQuery([kind, "list", filter], (cursor) => fetchPapers(kind, { ...filter, cursor }));

/**
 * Fetches one contract or payslip. Lists contain whole papers, so one that has appeared in a list
 * can be opened offline.
 */
export function usePaper(kind, id) {
	const findIn = ({ state }) =>
		state.data?.pages.flatMap(({ items }) => items).find((paper) => paper.id === id);
	const list = useQueryClient()
		.getQueryCache()
		.findAll({ queryKey: [kind, "list"] })
		.find(findIn);
	return useQuery({
		queryKey: [kind, id],
		queryFn: () => fetchPaper(kind, id),
		initialData: list && findIn(list),
		initialDataUpdatedAt: list?.state.dataUpdatedAt,
	});
}

/** Shares all of the user's contracts and payslips as one PDF. */
export function useRecordsDownload() {
	const { t } = useTranslation();
	async function download() {
		const records = await fetchWorkRecords();
		if (records.contracts.length + records.payslips.length === 0)
			return showToast("info", t("papers.keep.none"));
		await sharePage(recordsPage(records), "work-records.pdf");
	}
	return useAction(download, { changes: [] });
}
