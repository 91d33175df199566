import { memo } from "react";
import { useMyListings } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import ListingCard from "../../listings/ListingCard";
import ConfirmPrompt from "../../listings/seller/ConfirmPrompt";
import DealButtons from "../../listings/seller/DealButtons";
import Interest from "../../listings/seller/Interest";
import { QueryList } from "../../shared";
import { Button, EmptyState, Screen, Stack } from "../../ui";

const OwnCard = memo(function OwnCard({ item }) {
	return (
		<ListingCard
			item={item}
			actions={
				item.status !== "done" && (
					<Stack grow gap="sm">
						<ConfirmPrompt listing={item} />
						<Stack row wrap gap="sm">
							<DealButtons listing={item} kind="quiet" />
						</Stack>
					</Stack>
				)
			}
		>
			<Interest listing={item} />
		</ListingCard>
	);
});

export default function MyListings({ navigation }) {
	const { t } = useTranslation();
	const query = useMyListings();
	return (
		<Screen
			title={t("listings.mine")}
			footer={
				<Button
					grow
					icon="add"
					label={t("listings.add")}
					onPress={() => navigation.navigate("ListingEditor")}
				/>
			}
		>
			<QueryList
				query={query}
				row={OwnCard}
				empty={
					<EmptyState
						icon="key-outline"
						title={t("listings.empty.mine")}
						hint={t("listings.empty.mineHint")}
					/>
				}
			/>
		</Screen>
	);
}
