import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useChosenShop } from "../../hooks/useHiring";
import { useEstimate } from "../../hooks/usePlan";
import BudgetWarning from "./BudgetWarning";
import CostSummary from "./CostSummary";
import GoingRatePanel from "./GoingRatePanel";
import ReachPanel from "./ReachPanel";

/** The post editor's live cost, going rate and reach. `postId` is the post being edited, if any. */
export default function PostCosts({ form, postId }) {
	const values = useWatch({ control: form.control });
	const shop = useChosenShop().shops.find(({ id }) => id === values.shopId);
	const cost = useEstimate({ ...values, fiveOrMoreStaff: shop?.fiveOrMoreStaff });
	const [radiusKm, setRadius] = useState(DEFAULT_RADIUS_KM);
	const isReady = Boolean(shop && cost.plan?.category);

	return (
		<CostSummary {...cost}>
			{isReady && (
				<>
					<BudgetWarning shop={shop} postId={postId} {...cost} />
					<GoingRatePanel shop={shop} plan={cost.plan} radiusKm={radiusKm} onWiden={setRadius} />
					<ReachPanel shop={shop} plan={cost.plan} radiusKm={radiusKm} />
				</>
			)}
		</CostSummary>
	);
}
