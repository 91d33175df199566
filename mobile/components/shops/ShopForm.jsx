import { CUISINES, MAX_SHOP_PHOTOS, SHOP_CATEGORIES, VENUES } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useShopEditor } from "../../hooks/shops/useShopEditor";
import { useMyShops } from "../../hooks/shops/useShops";
import { useTranslation } from "../../src/locales/useTranslation";
import { optionsOf } from "../../utils/text/options";
import { FormScreen, PickerField, SwitchField, TextField } from "../form";
import { PointField } from "../map";
import { PhotosField } from "../photos";
import { Panel, Row, Stack, Text } from "../ui";

/** Edits `shop`, or without one registers a new shop. */
export default function ShopForm({ shop }) {
	const { t } = useTranslation();
	const { form, remove } = useShopEditor(shop);
	const lastShop = useMyShops().data?.[0];
	const category = useWatch({ control: form.control, name: "category" });

	return (
		<FormScreen form={form} title={t(shop ? "shops.editor.edit" : "shops.editor.new")}>
			<TextField
				form={form}
				name="name"
				icon="storefront"
				label={t("shops.editor.name")}
				max={50}
			/>
			<PickerField
				form={form}
				name="category"
				icon="restaurant"
				label={t("shops.editor.category")}
				options={optionsOf("trade.venue", SHOP_CATEGORIES)}
				hint={VENUES[category]?.drinkLed && t("shops.editor.drinkLed")}
			/>
			<TextField
				form={form}
				name="addressText"
				icon="home"
				label={t("shops.editor.address")}
				placeholder={t("shops.editor.addressExample")}
			/>
			<PointField
				form={form}
				icon="location"
				label={t("shops.editor.pin")}
				hint={t("shops.editor.pinHint")}
				near={lastShop}
			/>
			<Stack gap="xxs">
				<Text role="heading" variant="heading">
					{t("shops.editor.more")}
				</Text>
				<Text variant="caption" tone="secondary">
					{t("shops.editor.moreHint")}
				</Text>
			</Stack>
			<TextField
				optional
				form={form}
				name="directions"
				icon="walk"
				label={t("shops.editor.directions")}
				placeholder={t("shops.editor.directionsExample")}
				max={200}
			/>
			<PickerField
				optional
				form={form}
				name="cuisine"
				icon="fish"
				label={t("shops.editor.cuisine")}
				options={optionsOf("trade.cuisine", CUISINES)}
			/>
			<PhotosField
				optional
				icon="images"
				form={form}
				name="photoUrls"
				purpose="shop"
				max={MAX_SHOP_PHOTOS}
				label={t("shops.editor.photos")}
			/>
			<TextField
				optional
				form={form}
				name="hours"
				icon="time"
				label={t("shops.page.hours")}
				placeholder={t("shops.editor.hoursExample")}
			/>
			<TextField
				optional
				multiline
				form={form}
				name="intro"
				icon="document-text"
				label={t("shops.page.about")}
				max={500}
			/>
			<Panel>
				<SwitchField
					form={form}
					name="promoted"
					icon="megaphone"
					label={t("shops.editor.promote")}
					hint={t("shops.editor.promoteHint")}
				/>
				<SwitchField
					form={form}
					name="fiveOrMoreStaff"
					icon="people"
					label={t("shops.editor.staff")}
					hint={t("shops.editor.staffHint")}
				/>
			</Panel>
			<TextField
				optional
				form={form}
				name="businessNumber"
				icon="shield-checkmark"
				inputMode="numeric"
				label={t("shops.editor.businessNumber")}
				hint={t("shops.editor.businessHint")}
			/>
			{shop && (
				<Panel>
					<Row
						icon="trash-outline"
						tone="error"
						label={t("shops.editor.delete")}
						onPress={remove.run}
					/>
				</Panel>
			)}
		</FormScreen>
	);
}
