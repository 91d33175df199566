import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { QueryScreen } from "../shared";
import { Button, EmptyState, Screen } from "../ui";

/** For a tool that works on a shop: `children(shop)` gives its Screen once there is one. */
export default function NeedsShop({ chosen, title, children }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const noShop = (
		<Screen scroll title={title}>
			<EmptyState
				icon="storefront-outline"
				title={t("hiring.noShop")}
				hint={t("hiring.noShopHint")}
			>
				<Button label={t("hiring.addShop")} onPress={() => navigation.navigate("ShopEditor")} />
			</EmptyState>
		</Screen>
	);
	return (
		<QueryScreen query={chosen.query} title={title}>
			{() => (chosen.shop ? children(chosen.shop) : noShop)}
		</QueryScreen>
	);
}
