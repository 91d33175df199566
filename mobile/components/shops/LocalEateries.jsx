import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useState } from "react";
import { useEateries } from "../../hooks/shops/useEateries";
import { useTranslation } from "../../src/locales/useTranslation";
import { NearbyList, OriginBar, ViewToggle } from "../map";
import { WiderRadiusButton } from "../shared";
import { EmptyState, Screen } from "../ui";
import EateryCard from "./EateryCard";

export default function LocalEateries({ switcher }) {
	const { t } = useTranslation();
	const [view, setView] = useState("list");
	const [radiusKm, setRadius] = useState(DEFAULT_RADIUS_KM);
	const eateries = useEateries(radiusKm);

	return (
		<Screen
			title={t("common.tabs.Neighbourhood")}
			actions={<ViewToggle view={view} onChange={setView} />}
			top={
				<>
					{switcher}
					<OriginBar radius={{ km: radiusKm, onChange: setRadius }} />
				</>
			}
		>
			<NearbyList
				{...eateries}
				view={view}
				radiusKm={radiusKm}
				row={EateryCard}
				empty={
					<EmptyState
						icon="restaurant-outline"
						title={t("shops.empty.title")}
						hint={t("shops.empty.hint")}
					>
						<WiderRadiusButton radiusKm={radiusKm} onChange={setRadius} />
					</EmptyState>
				}
			/>
		</Screen>
	);
}
