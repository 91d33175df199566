import {
	DEPOSIT_THRESHOLDS,
	isWithinThreshold,
	LEASE_REGIONS,
	premisesFigures,
	regionOfAddress,
} from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../../src/locales/useTranslation";
import { optionsOf } from "../../../utils/text/options";
import { formatMoney } from "../../../utils/text/listingText";
import { FieldFrame } from "../../form";
import { Banner, Chips } from "../../ui";

function Verdict({ listing, region }) {
	const { t } = useTranslation();
	const isWithin = isWithinThreshold(premisesFigures(listing).convertedDeposit, region);
	return (
		<Banner
			hue={isWithin ? "green" : "amber"}
			icon={isWithin ? "shield-checkmark" : "shield-half"}
			message={t(isWithin ? "listings.sum.within" : "listings.sum.above", {
				region: t(`listings.region.${region}`),
				threshold: formatMoney(DEPOSIT_THRESHOLDS[region]),
			})}
		/>
	);
}

/**
 * Compares the converted deposit with the Commercial Building Lease Protection Act's threshold for
 * the listing's region. If the region is unknown, the buyer picks it.
 */
export default function LeaseActRegion({ listing }) {
	const { t } = useTranslation();
	const [picked, setPicked] = useState(null);
	// A concealed listing has no address.
	const region = regionOfAddress(listing.addressText ?? "") ?? listing.region;
	if (region) return <Verdict listing={listing} region={region} />;
	return (
		<>
			<FieldFrame label={t("listings.field.region")} hint={!picked && t("listings.regionHint")}>
				<Chips
					single
					label={t("listings.field.region")}
					options={optionsOf("listings.region", LEASE_REGIONS)}
					value={picked}
					onChange={setPicked}
				/>
			</FieldFrame>
			{picked && <Verdict listing={listing} region={picked} />}
		</>
	);
}
