import { lazy, Suspense, useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { optionsOf } from "../../utils/text/options";
import { Pills, Screen, Skeleton } from "../ui";

const SECTIONS = {
	eateries: lazy(() => import("../shops/LocalEateries")),
	listings: lazy(() => import("../listings/ListingMarket")),
};

export default function Neighbourhood() {
	const { t } = useTranslation();
	const isOwner = useUser()?.activeRole === "owner";
	const [chosen, choose] = useState(null);
	const section = chosen ?? (isOwner ? "listings" : "eateries");
	const Section = SECTIONS[section];
	const switcher = (
		<Pills
			label={t("shops.section")}
			options={optionsOf("shops.sections", Object.keys(SECTIONS))}
			value={section}
			onChange={choose}
		/>
	);

	return (
		<Suspense
			fallback={
				<Screen scroll title={t("common.tabs.Neighbourhood")} top={switcher}>
					<Skeleton />
				</Screen>
			}
		>
			<Section switcher={switcher} />
		</Suspense>
	);
}
