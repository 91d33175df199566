import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "../ui";

export default function NoShop() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<EmptyState
			icon="storefront-outline"
			title={t("posts.noShop.title")}
			hint={t("posts.noShop.hint")}
		>
			<Button
				icon="add"
				label={t("posts.noShop.action")}
				onPress={() => navigation.navigate("ShopEditor")}
			/>
		</EmptyState>
	);
}
