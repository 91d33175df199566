import { useTranslation } from "../../src/locales/useTranslation";
import { Select } from "../form";

/** The choice of a shop. It is shown only to an owner who has several. */
export default function ShopChoice({ chosen: { shops, shop, choose }, label }) {
	const { t } = useTranslation();
	if (shops.length < 2) return null;
	const options = shops.map(({ id, name }) => ({ value: id, label: name }));
	return (
		<Select label={label ?? t("hiring.shop")} options={options} value={shop.id} onChange={choose} />
	);
}
