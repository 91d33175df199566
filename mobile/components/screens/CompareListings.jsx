import { MOST_COMPARED } from "@local-part-time-job/domain";
import { useListingsById } from "../../hooks/listings/useListings";
import { useTranslation } from "../../src/locales/useTranslation";
import { CompareHeads, CompareLines } from "../listings/CompareTable";
import { hasData, QueryFallback } from "../shared";
import { Screen } from "../ui";

export default function CompareListings({ route }) {
	const { t } = useTranslation();
	const queries = useListingsById(route.params.ids.split(",", MOST_COMPARED));
	const listings = queries.filter(hasData).map(({ data }) => data);
	return (
		<Screen scroll title={t("listings.compare.title")} top={<CompareHeads listings={listings} />}>
			{listings.length > 0 ? (
				<CompareLines listings={listings} />
			) : (
				<QueryFallback query={queries[0]} />
			)}
		</Screen>
	);
}
