import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChosenShop } from "../../hooks/useHiring";
import { QueryScreen } from "../shared";
import { Button, EmptyState, Screen } from "../ui";

/** A hiring tool that needs a shop. Once there is one, `body` is its Screen. */
export default function ShopTool({ body: Body }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const chosen = useChosenShop();
	const title = t(`hiring.tools.${useRoute().name}`);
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
			{() => (chosen.shop ? <Body chosen={chosen} title={title} /> : noShop)}
		</QueryScreen>
	);
}
