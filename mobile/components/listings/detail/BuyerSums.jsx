import { useTranslation } from "../../../src/locales/useTranslation";
import { useUser } from "../../../src/stores/useSessionStore";
import { listingFacts } from "../../../utils/text/listingText";
import { Fold, LabelledValue, Panel } from "../../ui";
import LeaseActRegion from "./LeaseActRegion";

const MAIN_SUMS = ["cashOnDayOne", "monthlyFixedCost", "paybackMonths"];
const OTHER_SUMS = ["rentPerPyeong", "keyMoneyWithholding", "brokerFeeCap", "convertedDeposit"];

export default function BuyerSums({ listing }) {
	const { t } = useTranslation();
	const isMine = useUser()?.id === listing.ownerId;
	const statesLease =
		listing.dealType !== "sale" && listing.deposit !== null && listing.monthlyRent !== null;
	const hintOf = (name) =>
		name === "monthlyFixedCost" && listing.maintenanceFee === null
			? t("listings.sum.noMaintenanceFee", { context: isMine ? "mine" : undefined })
			: t(`listings.sumHint.${name}`, { context: listing.dealType, defaultValue: "" });
	const line = ({ name, label, value }) => (
		<LabelledValue
			key={name}
			label={label}
			value={value}
			strong={name === MAIN_SUMS[0]}
			hint={hintOf(name)}
		/>
	);
	const others = listingFacts(listing, OTHER_SUMS);
	return (
		<Panel icon="calculator" title={t("listings.sum.title")}>
			{listingFacts(listing, MAIN_SUMS).map(line)}
			<Fold label={t(statesLease ? "listings.sum.moreWithLease" : "listings.sum.more")}>
				{others.map(line)}
				{statesLease && <LeaseActRegion listing={listing} />}
			</Fold>
		</Panel>
	);
}
