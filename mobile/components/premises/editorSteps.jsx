import {
	BUILDING_USES,
	DEAL_TYPES,
	FITTINGS,
	LANDLORD_CONSENTS,
	LEASE_REGIONS,
	MAX_LISTING_DESCRIPTION,
	MAX_LISTING_PHOTOS,
	MAX_LISTING_TITLE,
	secretsIn,
	SHOP_CATEGORIES,
	typedTransferPrice,
} from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMyShops } from "../../hooks/useShops";
import { optionsOf } from "../../utils/options";
import { formatMoney } from "../../utils/premisesFormat";
import {
	ChipsField,
	DateTimeField,
	PickerField,
	PillsField,
	SwitchField,
	TextField,
	FieldFrame,
} from "../form";
import { PointField } from "../map";
import { PhotosField } from "../photos";
import { Banner, Chip, LabelledValue, Panel, Stack, Text } from "../ui";
import AreaFields from "./AreaFields";
import MoneyField from "./MoneyField";

/** Gives the props that tie a field to the form and to its label. */
function useFieldProps(form) {
	const { t } = useTranslation();
	return (name) => ({ form, name, label: t(`premises.field.${name}`) });
}

export function PlaceStep({ form }) {
	const { t } = useTranslation();
	const field = useFieldProps(form);
	const shops = useMyShops().data ?? [];
	const address = useWatch({ control: form.control, name: "addressText" });
	// The shop's name stays out of the title, in case the listing is to be confidential.
	function startFrom({ addressText, lat, lng, category }) {
		for (const [name, value] of Object.entries({ addressText, lat, lng, trade: category }))
			form.setValue(name, value);
	}
	return (
		<>
			{shops.length > 0 && (
				<FieldFrame label={t("premises.editor.fromShop")}>
					<Stack row wrap gap="xs">
						{shops.map((shop) => (
							<Chip
								key={shop.id}
								role="button"
								icon="storefront"
								label={shop.name}
								chosen={shop.addressText === address}
								onPress={() => startFrom(shop)}
							/>
						))}
					</Stack>
				</FieldFrame>
			)}
			<TextField {...field("title")} max={MAX_LISTING_TITLE} />
			<TextField {...field("addressText")} />
			<PointField form={form} label={t("premises.field.point")} />
		</>
	);
}

export function MoneyStep({ form }) {
	const { t } = useTranslation();
	const field = useFieldProps(form);
	const typed = useWatch({ control: form.control });
	const total = typedTransferPrice(typed);
	return (
		<>
			<PillsField {...field("dealType")} options={optionsOf("premises.deal", DEAL_TYPES)} />
			{typed.dealType === "sale" ? (
				<MoneyField form={form} name="price" />
			) : (
				<>
					<MoneyField form={form} name="deposit" />
					<SwitchField form={form} name="noKeyMoney" label={t("premises.noKeyMoney")} />
					{!typed.noKeyMoney && <MoneyField form={form} name="keyMoney" />}
					{total !== null && (
						<Panel>
							<LabelledValue
								strong
								label={t("premises.price.lease_transfer")}
								value={formatMoney(total)}
							/>
						</Panel>
					)}
					<MoneyField form={form} name="monthlyRent" />
				</>
			)}
			<MoneyField optional form={form} name="maintenanceFee" />
			<MoneyField optional form={form} name="monthlySales" />
			<MoneyField optional form={form} name="monthlyProfit" />
			<Text variant="caption" tone="muted">
				{t("premises.detail.ownFigures")}
			</Text>
		</>
	);
}

export function SpaceStep({ form }) {
	const { t } = useTranslation();
	const field = useFieldProps(form);
	const isLease = useWatch({ control: form.control, name: "dealType" }) !== "sale";
	return (
		<>
			<AreaFields form={form} fields={[field("areaM2")]} />
			<TextField optional {...field("floor")} hint={t("premises.editor.floorHint")} />
			<PickerField
				optional
				{...field("buildingUse")}
				options={optionsOf("premises.use", BUILDING_USES)}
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
				options={optionsOf("premises.fitting", FITTINGS)}
			/>
			{isLease && (
				<>
					<PickerField
						optional
						{...field("region")}
						options={optionsOf("premises.region", LEASE_REGIONS)}
					/>
					<DateTimeField optional mode="date" {...field("leaseEndsOn")} />
					<ChipsField
						optional
						single
						{...field("landlordConsent")}
						options={optionsOf("premises.consent", LANDLORD_CONSENTS)}
					/>
				</>
			)}
			<DateTimeField optional mode="date" {...field("moveInOn")} />
		</>
	);
}

export function StoryStep({ form }) {
	const { t } = useTranslation();
	const field = useFieldProps(form);
	const shops = useMyShops().data ?? [];
	const { confidential, title, description, addressText } = useWatch({ control: form.control });
	const secrets = secretsIn(`${title} ${description}`, [
		...shops.map(({ name }) => name),
		addressText,
	]);
	return (
		<>
			<SwitchField
				form={form}
				name="confidential"
				icon="lock-closed"
				label={t("premises.editor.confidential")}
				hint={t("premises.editor.confidentialHint")}
			/>
			{confidential && secrets.length > 0 && (
				<Banner
					hue="rose"
					icon="warning"
					message={t("premises.editor.givenAway", { secrets: secrets.join(", ") })}
				/>
			)}
			<PhotosField
				optional
				form={form}
				name="photoUrls"
				purpose="premises"
				max={MAX_LISTING_PHOTOS}
				label={t("premises.field.photos")}
			/>
			<TextField optional multiline {...field("description")} max={MAX_LISTING_DESCRIPTION} />
		</>
	);
}
