import { useFresh } from "../../../hooks/shared/useFresh";
import { useShop } from "../../../hooks/shops/useShops";
import { useTranslation } from "../../../src/locales/useTranslation";
import { QueryScreen } from "../../shared";
import ShopForm from "../../shops/ShopForm";

function StoredShop({ id }) {
	const { t } = useTranslation();
	return (
		<QueryScreen query={useFresh(useShop(id))} title={t("shops.editor.edit")}>
			{(shop) => <ShopForm shop={shop} />}
		</QueryScreen>
	);
}

export default function ShopEditor({ route }) {
	const id = route.params?.id;
	return id ? <StoredShop id={id} /> : <ShopForm />;
}
