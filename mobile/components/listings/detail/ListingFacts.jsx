import { useTranslation } from "../../../src/locales/useTranslation";
import { listingFacts } from "../../../utils/text/listingText";
import { LabelledValue, Panel, Text } from "../../ui";

const FACTS = [
	"trade",
	"buildingUse",
	"seats",
	"fittings",
	"maintenanceFee",
	"leaseEndsOn",
	"landlordConsent",
	"moveInOn",
	"monthlySales",
	"monthlyProfit",
];

/** Shows the seller's description and the facts that the seller has given about the premises. */
export default function ListingFacts({ listing }) {
	const { t } = useTranslation();
	const facts = listingFacts(listing, FACTS);
	const hasOwnFigures = (listing.monthlySales ?? listing.monthlyProfit) !== null;
	if (facts.length === 0 && !listing.description) return null;
	return (
		<Panel icon="storefront" title={t("listings.detail.facts")}>
			{listing.description ? <Text>{listing.description}</Text> : null}
			{facts.map(({ name, label, value }) => (
				<LabelledValue key={name} label={label} value={value} />
			))}
			{hasOwnFigures && (
				<Text variant="caption" tone="muted">
					{t("listings.detail.ownFigures")}
				</Text>
			)}
		</Panel>
	);
}
