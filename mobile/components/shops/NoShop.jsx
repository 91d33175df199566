import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, EmptyState } from "../ui";

/** What a screen shows an owner who has no shop yet. `hint` says why it needs one. */
export default function NoShop({ hint }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<EmptyState
			icon="storefront-outline"
			title={t("publishing.noShop.title")}
			hint={hint ?? t("publishing.noShop.hint")}
		>
			<Button
				icon="add"
				label={t("publishing.noShop.action")}
				onPress={() => navigation.navigate("ShopEditor")}
			/>
		</EmptyState>
	);
}
