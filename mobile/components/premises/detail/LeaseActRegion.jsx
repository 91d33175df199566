import {
	DEPOSIT_THRESHOLDS,
	isWithinThreshold,
	LEASE_REGIONS,
	premisesFigures,
} from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { optionsOf } from "../../../utils/options";
import { formatMoney } from "../../../utils/premisesFormat";
import { FieldFrame } from "../../form";
import { Banner, Chips } from "../../ui";

function Verdict({ listing, region }) {
	const { t } = useTranslation();
	const isWithin = isWithinThreshold(premisesFigures(listing).convertedDeposit, region);
	return (
		<Banner
			hue={isWithin ? "green" : "amber"}
			icon={isWithin ? "shield-checkmark" : "shield-half"}
			message={t(isWithin ? "premises.sum.within" : "premises.sum.above", {
				region: t(`premises.region.${region}`),
				threshold: formatMoney(DEPOSIT_THRESHOLDS[region]),
			})}
		/>
	);
}

/** The converted deposit against its region's threshold. If the seller named none, the buyer picks. */
export default function LeaseActRegion({ listing }) {
	const { t } = useTranslation();
	const [picked, setPicked] = useState(null);
	if (listing.region) return <Verdict listing={listing} region={listing.region} />;
	return (
		<>
			<FieldFrame label={t("premises.field.region")} hint={!picked && t("premises.regionHint")}>
				<Chips
					single
					label={t("premises.field.region")}
					options={optionsOf("premises.region", LEASE_REGIONS)}
					value={picked}
					onChange={setPicked}
				/>
			</FieldFrame>
			{picked && <Verdict listing={listing} region={picked} />}
		</>
	);
}
