import { useNavigation } from "@react-navigation/native";
import { useDeleteListing } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { IconButton } from "../../ui";

export default function SellerActions({ id }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const remove = useDeleteListing(id);
	return (
		<>
			<IconButton
				icon="create-outline"
				label={t("common.edit")}
				onPress={() => navigation.navigate("ListingEditor", { id })}
			/>
			<IconButton icon="trash-outline" label={t("common.delete")} onPress={remove.run} />
		</>
	);
}
