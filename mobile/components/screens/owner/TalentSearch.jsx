import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useMyShops } from "../../../hooks/shops/useShops";
import { useOpenedRow } from "../../../hooks/talent/useOpenedRow";
import { useTalent } from "../../../hooks/talent/useTalent";
import { useTalentFilters } from "../../../hooks/talent/useTalentFilters";
import { useTranslation } from "../../../src/locales/useTranslation";
import { categoryOptions } from "../../../utils/text/options";
import OfferDialog from "../../people/OfferDialog";
import TalentCard, { seekerIdOf } from "../../people/TalentCard";
import TalentFilters from "../../people/TalentFilters";
import TalentSheet from "../../people/TalentSheet";
import NoShop from "../../shops/NoShop";
import { QueryList, QueryScreen, RadiusPills, WiderRadiusButton } from "../../shared";
import ShopChoice from "../../shops/ShopChoice";
import { Button, Chips, EmptyState, IconButton, Screen, SharedWindow } from "../../ui";

function AroundShop({ shops, shop }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const filters = useTalentFilters();
	const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
	const [isFiltering, setFiltering] = useState(false);
	const [offeredTo, setOfferedTo] = useState(null);
	const talent = useTalent({ shopId: shop.id, radiusKm, ...filters.values });
	const [opened, open] = useOpenedRow(talent.data, "seekerId");
	const rowProps = useMemo(() => ({ onOpen: open, onOffer: setOfferedTo }), [open]);
	const closeDialog = () => {
		open(null);
		setOfferedTo(null);
	};

	const top = (
		<Chips
			scroll
			label={t("people.fields.categories")}
			options={categoryOptions()}
			value={filters.values.category}
			onChange={(category) => filters.change({ category })}
		/>
	);
	const choose = (shopId) => navigation.setParams({ shopId });
	const empty = (
		<EmptyState
			icon="people-outline"
			title={t("people.search.empty", { km: radiusKm })}
			hint={t("people.search.emptyHint")}
		>
			<WiderRadiusButton radiusKm={radiusKm} onChange={setRadiusKm} />
			{filters.count > 0 && (
				<Button kind="link" label={t("people.search.clear")} onPress={filters.clear} />
			)}
		</EmptyState>
	);

	return (
		<Screen
			title={t("people.search.title")}
			top={top}
			actions={
				<IconButton
					icon="options-outline"
					label={t("people.search.filters")}
					count={filters.count}
					onPress={() => setFiltering(true)}
				/>
			}
		>
			<QueryList
				query={talent}
				row={TalentCard}
				initialNumToRender={3}
				rowProps={rowProps}
				keyOf={seekerIdOf}
				header={
					<>
						<ShopChoice label={t("people.search.shop")} chosen={{ shops, shop, choose }} />
						<RadiusPills value={radiusKm} onChange={setRadiusKm} />
					</>
				}
				empty={empty}
			/>
			{isFiltering && <TalentFilters filters={filters} onClose={() => setFiltering(false)} />}
			{(offeredTo || opened) && (
				<SharedWindow>
					{offeredTo ? (
						<OfferDialog seekers={[offeredTo]} shopId={shop.id} onClose={closeDialog} />
					) : (
						<TalentSheet talent={opened} onOffer={setOfferedTo} onClose={closeDialog} />
					)}
				</SharedWindow>
			)}
		</Screen>
	);
}

export default function TalentSearch({ route }) {
	const { t } = useTranslation();
	return (
		<QueryScreen query={useMyShops()} title={t("people.search.title")}>
			{(shops) => {
				const shop = shops.find(({ id }) => id === route.params?.shopId) ?? shops[0];
				if (shop) return <AroundShop shops={shops} shop={shop} />;
				return (
					<Screen scroll title={t("people.search.title")}>
						<NoShop hint={t("people.search.noShopHint")} />
					</Screen>
				);
			}}
		</QueryScreen>
	);
}
