import { MOST_COMPARED } from "@local-part-time-job/domain";
import { memo, useMemo, useState } from "react";
import { useSavedListings } from "../../hooks/listings/useListings";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useTranslation } from "../../src/locales/useTranslation";
import ListingCard from "../listings/ListingCard";
import { QueryList } from "../shared";
import { Button, CheckRow, EmptyState, Screen, Stack, Text } from "../ui";

const SavedCard = memo(function SavedCard({ item, origin, chosen, setChosen }) {
	const { t } = useTranslation();
	const isChosen = chosen.includes(item.id);
	const choose = (isOn) =>
		setChosen(isOn ? [...chosen, item.id] : chosen.filter((id) => id !== item.id));
	return (
		<ListingCard
			item={item}
			origin={origin}
			actions={
				<Stack grow>
					<CheckRow
						label={t("listings.compare.pick")}
						value={isChosen}
						disabled={!isChosen && chosen.length >= MOST_COMPARED}
						onChange={choose}
					/>
				</Stack>
			}
		/>
	);
});

export default function SavedListings({ navigation }) {
	const { t } = useTranslation();
	const query = useSavedListings();
	const [ticked, setChosen] = useState([]);
	const { data } = query;
	const origin = useOrigin().point;
	const rowProps = useMemo(
		() => ({
			chosen: ticked.filter((id) => data?.some((listing) => listing.id === id)),
			setChosen,
			origin,
		}),
		[ticked, data, origin],
	);
	const { chosen } = rowProps;
	const canCompare = data?.length > 1;
	return (
		<Screen
			title={t("listings.saved.title")}
			footer={
				canCompare && (
					<Button
						grow
						label={t("listings.compare.go", { number: chosen.length, most: MOST_COMPARED })}
						disabled={chosen.length < 2}
						onPress={() => navigation.navigate("CompareListings", { ids: chosen.join() })}
					/>
				)
			}
		>
			<QueryList
				query={query}
				row={SavedCard}
				rowProps={rowProps}
				header={canCompare && <Text tone="secondary">{t("listings.compare.hint")}</Text>}
				empty={
					<EmptyState
						icon="heart-outline"
						title={t("listings.empty.saved")}
						hint={t("listings.empty.savedHint")}
					/>
				}
			/>
		</Screen>
	);
}
