import { useTranslation } from "react-i18next";
import { useUser } from "../../../src/stores/useSessionStore";
import { listingFacts } from "../../../utils/text/listingText";
import { LabelledValue, Panel } from "../../ui";
import LeaseActRegion from "./LeaseActRegion";

const SUMS = [
	"cashOnDayOne",
	"monthlyFixedCost",
	"rentPerPyeong",
	"paybackMonths",
	"keyMoneyWithholding",
	"brokerFeeCap",
	"convertedDeposit",
];

export default function BuyerSums({ listing }) {
	const { t } = useTranslation();
	const isMine = useUser()?.id === listing.ownerId;
	const statesLease =
		listing.dealType !== "sale" && listing.deposit !== null && listing.monthlyRent !== null;
	const hintOf = (name) =>
		name === "monthlyFixedCost" && listing.maintenanceFee === null
			? t("listings.sum.noMaintenanceFee", { context: isMine ? "mine" : undefined })
			: t(`listings.sumHint.${name}`, { context: listing.dealType, defaultValue: "" });
	return (
		<Panel icon="calculator" title={t("listings.sum.title")}>
			{listingFacts(listing, SUMS).map(({ name, label, value }) => (
				<LabelledValue
					key={name}
					label={label}
					value={value}
					strong={name === SUMS[0]}
					hint={hintOf(name)}
				/>
			))}
			{statesLease && <LeaseActRegion listing={listing} />}
		</Panel>
	);
}
