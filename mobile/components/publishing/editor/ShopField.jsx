import { useTranslation } from "../../../src/locales/useTranslation";
import { PickerField } from "../../form";

/** The choice of shop. It is hidden for an owner who has only one. */
export default function ShopField({ editor: { form, shops } }) {
	const { t } = useTranslation();
	if (shops.length === 1) return null;
	return (
		<PickerField
			form={form}
			name="shopId"
			label={t("posts.field.shop")}
			options={shops.map((shop) => ({ value: shop.id, label: shop.name }))}
		/>
	);
}
