import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { RadiusPills } from "../shared";
import NoShop from "../shops/NoShop";
import GoingRatePanel from "./GoingRatePanel";
import { DetailFields, MainFields } from "./PlanFields";
import ReachPanel from "./ReachPanel";

/** The calculator's view of the going rate and the reach. `planner` comes from `usePlans`. */
export default function GoingRateView({ shop, planner: { form, market } }) {
	const { t } = useTranslation();
	const [radiusKm, setRadius] = useState(DEFAULT_RADIUS_KM);
	if (!shop) return <NoShop hint={t("hiring.noShopHint")} />;
	return (
		<>
			<RadiusPills value={radiusKm} onChange={setRadius} />
			<GoingRatePanel shop={shop} plan={market} radiusKm={radiusKm} onWiden={setRadius} />
			<MainFields form={form} />
			{market.days && <ReachPanel shop={shop} plan={market.days} radiusKm={radiusKm} />}
			<DetailFields form={form} shop={shop} />
		</>
	);
}
