import {
	DEPOSIT_THRESHOLDS,
	isWithinThreshold,
	LEASE_REGIONS,
	premisesFigures,
} from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { optionsOf } from "../../utils/options";
import { formatMoney, listingFacts } from "../../utils/premisesFormat";
import { Banner, Chips, LabelledValue, Panel } from "../ui";

const SUMS = [
	"cashOnDayOne",
	"monthlyFixedCost",
	"rentPerPyeong",
	"paybackMonths",
	"keyMoneyWithholding",
	"brokerFeeCap",
	"convertedDeposit",
];
const HINTS = {
	cashOnDayOne: "cashHint",
	paybackMonths: "paybackHint",
	keyMoneyWithholding: "withholdingHint",
	brokerFeeCap: "brokerHint",
	convertedDeposit: "convertedHint",
};

/** Addresses are only text, so where the seller named no region the buyer picks it. */
function Threshold({ listing }) {
	const { t } = useTranslation();
	const [picked, setPicked] = useState(null);
	const region = listing.region ?? picked;
	const isWithin = isWithinThreshold(premisesFigures(listing).convertedDeposit, region);
	return (
		<>
			{!listing.region && (
				<Chips
					single
					label={t("premises.field.region")}
					options={optionsOf("premises.region", LEASE_REGIONS)}
					value={picked}
					onChange={setPicked}
				/>
			)}
			{region && (
				<Banner
					hue={isWithin ? "green" : "amber"}
					icon="shield-checkmark"
					message={`${t(`premises.region.${region}`)}: ${t(isWithin ? "premises.sum.within" : "premises.sum.above", { threshold: formatMoney(DEPOSIT_THRESHOLDS[region]) })}`}
				/>
			)}
		</>
	);
}

export default function BuyerSums({ listing }) {
	const { t } = useTranslation();
	return (
		<Panel icon="calculator" title={t("premises.sum.title")}>
			{listingFacts(listing, SUMS).map(({ name, ...fact }) => (
				<LabelledValue
					key={name}
					{...fact}
					strong={name === SUMS[0]}
					hint={HINTS[name] && t(`premises.sum.${HINTS[name]}`)}
				/>
			))}
			{listing.dealType !== "sale" && <Threshold listing={listing} />}
		</Panel>
	);
}
