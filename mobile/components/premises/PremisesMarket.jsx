import { check, listingFilterForm, PREMISES_RADII_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNearbyListings } from "../../hooks/useListings";
import { usePremisesStore } from "../../src/stores/usePremisesStore";
import { useUser } from "../../src/stores/useSessionStore";
import { radiusOptions } from "../../utils/options";
import { NearbyList, OriginBar, ViewToggle } from "../map";
import { Button, Chip, EmptyState, Fab, IconButton, Pills, Screen } from "../ui";
import ListingCard from "./ListingCard";
import ListingFilterSheet from "./ListingFilterSheet";

const NO_FILTERS = check(listingFilterForm, {});
const WIDEST_KM = PREMISES_RADII_KM.at(-1);

const setRadius = (radiusKm) => usePremisesStore.setState({ radiusKm });
const setFilters = (filters) => usePremisesStore.setState({ filters });

export default function PremisesMarket({ switcher }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOwner = useUser()?.activeRole === "owner";
	const radiusKm = usePremisesStore((store) => store.radiusKm);
	const filters = { ...NO_FILTERS, ...usePremisesStore((store) => store.filters) };
	const listings = useNearbyListings(radiusKm, filters);
	const [view, setView] = useState("list");
	const [isFiltering, setFiltering] = useState(false);
	const filtersInUse = Object.keys(NO_FILTERS).filter(
		(name) => String(filters[name]) !== String(NO_FILTERS[name]),
	).length;
	const radii = radiusOptions(PREMISES_RADII_KM).map((option) =>
		option.value === WIDEST_KM ? { ...option, label: t("premises.nationwide") } : option,
	);

	return (
		<Screen
			title={t("common.tabs.Neighbourhood")}
			actions={
				<>
					<IconButton
						icon="heart-outline"
						label={t("premises.saved.title")}
						onPress={() => navigation.navigate("SavedListings")}
					/>
					<IconButton
						icon="options-outline"
						label={t("premises.filter.title")}
						count={filtersInUse}
						onPress={() => setFiltering(true)}
					/>
					<ViewToggle view={view} onChange={setView} />
				</>
			}
			top={
				<>
					{switcher}
					<Pills label={t("common.radius")} options={radii} value={radiusKm} onChange={setRadius} />
				</>
			}
		>
			<NearbyList
				{...listings}
				view={view}
				radiusKm={radiusKm}
				row={ListingCard}
				header={
					<OriginBar
						end={
							isOwner && (
								<Chip
									role="button"
									icon="key-outline"
									label={t("premises.mine")}
									onPress={() => navigation.navigate("MyListings")}
								/>
							)
						}
					/>
				}
				empty={
					<EmptyState
						icon="storefront-outline"
						title={t("premises.empty.title")}
						hint={t("premises.empty.hint")}
					>
						{radiusKm < WIDEST_KM && (
							<Button
								kind="quiet"
								label={t("premises.empty.widen")}
								onPress={() => setRadius(PREMISES_RADII_KM.find((km) => km > radiusKm))}
							/>
						)}
						{filtersInUse > 0 && (
							<Button
								kind="link"
								label={t("premises.filter.reset")}
								onPress={() => setFilters({})}
							/>
						)}
					</EmptyState>
				}
			/>
			{isOwner && view === "list" && (
				<Fab label={t("premises.add")} onPress={() => navigation.navigate("ListingEditor")} />
			)}
			{isFiltering && (
				<ListingFilterSheet
					filters={filters}
					onChange={setFilters}
					onClose={() => setFiltering(false)}
				/>
			)}
		</Screen>
	);
}
