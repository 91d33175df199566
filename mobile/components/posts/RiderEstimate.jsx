import { dayPayOf } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { LabelledValue, Panel, Pills } from "../ui";

const DELIVERY_COUNTS = [5, 10, 20, 30, 40];

/**
 * Shows what one shift pays, delivery fees included, for a number of deliveries that the seeker
 * picks.
 */
export default function RiderEstimate({ post }) {
	const { t } = useTranslation();
	const [deliveries, setDeliveries] = useState(DELIVERY_COUNTS[1]);
	const guaranteed = dayPayOf(post, post.shop);
	const fees = deliveries * post.perDeliveryFee;
	return (
		<Panel icon="bicycle" title={t("posts.rider.title")} gap="sm">
			<Pills
				label={t("posts.rider.deliveries")}
				options={DELIVERY_COUNTS.map((value) => ({
					value,
					label: t("posts.rider.count", { number: value }),
				}))}
				value={deliveries}
				onChange={setDeliveries}
			/>
			<LabelledValue
				strong
				label={t("posts.rider.total", { number: deliveries })}
				value={formatWon(guaranteed + fees)}
				hint={t("posts.rider.sum", { guaranteed: formatWon(guaranteed), fees: formatWon(fees) })}
			/>
		</Panel>
	);
}
