import { useTranslation } from "../../src/locales/useTranslation";
import { Chips } from "../ui";

/** Lets the owner filter by shop. It is not drawn for an owner who has only one. */
export default function ShopFilter({ shops = [], value, onChange }) {
	const { t } = useTranslation();
	if (shops.length < 2) return null;
	const options = shops.map(({ id, name }) => ({ value: id, label: name }));
	return <Chips single scroll label={t("shifts.field.shop")} {...{ options, value, onChange }} />;
}
