import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useState } from "react";
import { usePostCost } from "../../hooks/hiring/useCost";
import { useTranslation } from "../../src/locales/useTranslation";
import { Banner, BelowFold, Fold } from "../ui";
import CostBreakdown from "./CostBreakdown";
import CostCautions from "./CostCautions";
import CostSummary from "./CostSummary";
import GoingRatePanel from "./GoingRatePanel";
import ReachPanel from "./ReachPanel";

/** Shows the cost, going rate and reach in the post editor, and updates them as the owner types. */
export default function PostCosts({ editor }) {
	const { t } = useTranslation();
	const { cost, overBudget } = usePostCost(editor);
	const [radiusKm, setRadius] = useState(DEFAULT_RADIUS_KM);
	const market = { shop: editor.shop, plan: cost.plan, radiusKm };

	return (
		<>
			<CostSummary cost={cost} />
			{cost.plan ? (
				<>
					<CostCautions estimate={cost.estimate} overBudget={overBudget} />
					<BelowFold>
						<GoingRatePanel {...market} onWiden={setRadius} />
						<Fold label={t("hiring.cost.more")}>
							<CostBreakdown cost={cost} />
							<ReachPanel {...market} />
						</Fold>
					</BelowFold>
				</>
			) : (
				<Banner message={cost.problem} />
			)}
		</>
	);
}
