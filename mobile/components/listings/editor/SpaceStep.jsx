import {
	BUILDING_USES,
	FITTINGS,
	LANDLORD_CONSENTS,
	LEASE_REGIONS,
	regionOfAddress,
	SHOP_CATEGORIES,
} from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../../src/locales/useTranslation";
import { optionsOf } from "../../../utils/text/options";
import { ChipsField, DateTimeField, PickerField, TextField } from "../../form";
import AreaFields from "../AreaFields";
import { useListingField } from "./useListingField";

function LeaseFields({ form }) {
	const { t } = useTranslation();
	const field = useListingField(form);
	return (
		<>
			<DateTimeField optional mode="date" {...field("leaseEndsOn")} />
			<ChipsField
				optional
				single
				{...field("landlordConsent")}
				options={optionsOf("listings.consent", LANDLORD_CONSENTS)}
			/>
			{!regionOfAddress(form.getValues("addressText")) && (
				<PickerField
					optional
					{...field("region")}
					options={optionsOf("listings.region", LEASE_REGIONS)}
					hint={t("listings.regionHint")}
				/>
			)}
		</>
	);
}

export default function SpaceStep({ form }) {
	const { t } = useTranslation();
	const field = useListingField(form);
	const isSale = useWatch({ control: form.control, name: "dealType" }) === "sale";
	return (
		<>
			<AreaFields form={form} fields={[field("areaM2")]} />
			<TextField optional {...field("floor")} hint={t("listings.editor.floorHint")} />
			<PickerField
				optional
				{...field("buildingUse")}
				options={optionsOf("listings.use", BUILDING_USES)}
			/>
			<PickerField
				optional
				{...field("trade")}
				options={optionsOf("trade.venue", SHOP_CATEGORIES)}
			/>
			<TextField optional {...field("seats")} inputMode="numeric" />
			<ChipsField
				optional
				{...field("fittings")}
				options={optionsOf("listings.fitting", FITTINGS)}
			/>
			{!isSale && <LeaseFields form={form} />}
			<DateTimeField optional mode="date" {...field("moveInOn")} />
		</>
	);
}
