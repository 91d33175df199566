import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChosenShop } from "../../hooks/hiring/useHiring";
import NoShop from "../shops/NoShop";
import { QueryScreen } from "../shared";
import { Screen } from "../ui";

/** A hiring tool that needs a shop. Once there is one, `body` is its Screen. */
export default function ShopTool({ body: Body }) {
	const { t } = useTranslation();
	const chosen = useChosenShop();
	const title = t(`hiring.tools.${useRoute().name}`);
	const noShop = (
		<Screen scroll title={title}>
			<NoShop hint={t("hiring.noShopHint")} />
		</Screen>
	);
	return (
		<QueryScreen query={chosen.query} title={title}>
			{() => (chosen.shop ? <Body chosen={chosen} title={title} /> : noShop)}
		</QueryScreen>
	);
}
