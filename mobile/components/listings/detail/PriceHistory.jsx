import { koreanDate } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDate } from "../../../utils/text/format";
import { formatMoney } from "../../../utils/text/listingText";
import { LabelledValue, Panel } from "../../ui";

export default function PriceHistory({ prices }) {
	const { t } = useTranslation();
	if (prices.length < 2) return null;
	const describe = (change) =>
		t(change < 0 ? "listings.detail.cutBy" : "listings.detail.raisedBy", {
			amount: formatMoney(Math.abs(change)),
		});
	const lines = prices.map(({ at, price }, index) => (
		<LabelledValue
			key={index}
			label={formatDate(koreanDate(at))}
			value={formatMoney(price)}
			hint={index > 0 && describe(price - prices[index - 1].price)}
		/>
	));
	return (
		<Panel icon="time" title={t("listings.detail.history")}>
			{lines.reverse()}
		</Panel>
	);
}
