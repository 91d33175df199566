import { koreanDate } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/format";
import { formatMoney, listingFacts } from "../../utils/premisesFormat";
import { LabelledValue, Panel, Text } from "../ui";

const FACTS = [
	"areaM2",
	"floor",
	"buildingUse",
	"trade",
	"seats",
	"fittings",
	"maintenanceFee",
	"leaseEndsOn",
	"landlordConsent",
	"moveInOn",
	"monthlySales",
	"monthlyProfit",
];

/** What the seller says of the place, and what she has asked for it. */
export default function ListingFacts({ listing }) {
	const { t } = useTranslation();
	const hasOwnFigures = (listing.monthlySales ?? listing.monthlyProfit) !== null;
	return (
		<>
			<Panel icon="storefront" title={t("premises.detail.facts")}>
				{listingFacts(listing, FACTS).map(({ name, ...fact }) => (
					<LabelledValue key={name} {...fact} />
				))}
				{hasOwnFigures && (
					<Text variant="caption" tone="muted">
						{t("premises.detail.ownFigures")}
					</Text>
				)}
				{listing.description ? <Text>{listing.description}</Text> : null}
			</Panel>
			{listing.priceHistory.length > 1 && (
				<Panel icon="time" title={t("premises.detail.history")}>
					{listing.priceHistory
						.map(({ at, price }) => (
							<LabelledValue
								key={`${at} ${price}`}
								label={formatDate(koreanDate(at))}
								value={formatMoney(price)}
							/>
						))
						.reverse()}
				</Panel>
			)}
		</>
	);
}
