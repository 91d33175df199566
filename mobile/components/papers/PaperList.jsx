import { useMemo } from "react";
import { usePapers } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import { QueryList } from "../shared";
import { EmptyState } from "../ui";
import PaperCard from "./PaperCard";

/** `kind` is "contracts" or "payslips". */
export default function PaperList({ kind, filter }) {
	const { t } = useTranslation();
	return (
		<QueryList
			query={usePapers(kind, filter)}
			row={PaperCard}
			rowProps={useMemo(() => ({ kind }), [kind])}
			empty={
				<EmptyState
					icon="document-text-outline"
					title={t(`papers.empty.${kind}`)}
					hint={t("papers.empty.hint")}
				/>
			}
		/>
	);
}
