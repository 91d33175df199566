import { NATIONWIDE_KM, LISTING_RADII_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useListingFilters } from "../../hooks/listings/useListingFilters";
import { useNearbyListings } from "../../hooks/listings/useListings";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { widerRadius } from "../../utils/text/options";
import { NearbyList, OriginBar, ViewToggle } from "../map";
import { Button, EmptyState, IconButton, Screen, Stack } from "../ui";
import ListingCard from "./ListingCard";
import ListingFilterSheet from "./ListingFilterSheet";

function NoListings({ filters: { radiusKm, setRadius, inUse, reset } }) {
	const { t } = useTranslation();
	const km = widerRadius(radiusKm, LISTING_RADII_KM);
	return (
		<EmptyState
			icon="storefront-outline"
			title={t(inUse > 0 ? "listings.empty.filtered" : "listings.empty.title")}
			hint={t(km || inUse > 0 ? "listings.empty.hint" : "listings.empty.nowhere")}
		>
			{km && (
				<Button
					kind="quiet"
					label={t(km === NATIONWIDE_KM ? "listings.empty.widest" : "common.widen", { km })}
					onPress={() => setRadius(km)}
				/>
			)}
			{inUse > 0 && <Button kind="link" label={t("listings.empty.reset")} onPress={reset} />}
		</EmptyState>
	);
}

/** Leads an owner to selling. It scrolls away with the list, since most visits are to browse. */
function SellerLinks() {
	const { t } = useTranslation();
	const { navigate } = useNavigation();
	return (
		<Stack row wrap gap="sm">
			<Button grow kind="quiet" label={t("listings.mine")} onPress={() => navigate("MyListings")} />
			<Button
				grow
				kind="dashed"
				label={t("listings.add")}
				onPress={() => navigate("ListingEditor")}
			/>
		</Stack>
	);
}

export default function ListingMarket({ switcher }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOwner = useUser()?.activeRole === "owner";
	const filters = useListingFilters();
	const { radiusKm, setRadius } = filters;
	const listings = useNearbyListings(radiusKm, filters.values);
	const [view, setView] = useState("list");
	const [isFiltering, setFiltering] = useState(false);
	const radius = { km: radiusKm, onChange: setRadius, choices: LISTING_RADII_KM };

	return (
		<Screen
			title={t("common.tabs.Neighbourhood")}
			actions={
				<>
					<IconButton
						icon="heart-outline"
						label={t("listings.saved.title")}
						onPress={() => navigation.navigate("SavedListings")}
					/>
					<IconButton
						icon="options-outline"
						label={t("listings.filter.title")}
						count={filters.inUse}
						onPress={() => setFiltering(true)}
					/>
					<ViewToggle view={view} onChange={setView} />
				</>
			}
			top={
				<>
					{switcher}
					<OriginBar radius={radius} />
				</>
			}
		>
			<NearbyList
				{...listings}
				view={view}
				radiusKm={radiusKm}
				row={ListingCard}
				header={isOwner && <SellerLinks />}
				empty={<NoListings filters={filters} />}
			/>
			{isFiltering && <ListingFilterSheet filters={filters} onClose={() => setFiltering(false)} />}
		</Screen>
	);
}
