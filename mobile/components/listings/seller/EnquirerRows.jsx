import { useEnquirers } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Button, Row } from "../../ui";

/** Lists a listing's enquirers. `rowFor(enquirer)` returns the props of each one's Row. */
export default function EnquirerRows({ id, rowFor }) {
	const { t } = useTranslation();
	const query = useEnquirers(id);
	return (
		<>
			{query.data?.map((enquirer) => (
				<Row key={enquirer.id} icon="chatbubble-outline" {...rowFor(enquirer)} />
			))}
			{query.hasNextPage && (
				<Button
					kind="link"
					label={t("listings.seller.moreEnquirers")}
					onPress={query.fetchNextPage}
				/>
			)}
		</>
	);
}
