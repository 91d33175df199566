import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../../src/locales/useTranslation";
import { useHasListingDraft } from "../../../src/stores/useListingStore";
import { Banner, Button } from "../../ui";

/**
 * Tells the seller that a draft holds unsaved changes. The editor does not warn when it is left, so
 * the seller might otherwise think that buyers can already see them.
 */
export default function UnsavedChanges({ listing }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!useHasListingDraft(listing)) return null;
	return (
		<Banner icon="create" message={t("listings.seller.unsaved")}>
			<Button
				kind="link"
				label={t("listings.seller.resume")}
				onPress={() => navigation.navigate("ListingEditor", { id: listing.id })}
			/>
		</Banner>
	);
}
