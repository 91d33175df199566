import { shopRecord } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { changeShop, createShop, deleteShop, fetchShopToEdit } from "../../services/shopService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";
import { useEditorForm } from "../shared/useEditorForm";

const BLANK = {
	name: "",
	category: null,
	cuisine: null,
	addressText: "",
	directions: "",
	lat: null,
	lng: null,
	photoUrls: [],
	hours: "",
	intro: "",
	promoted: false,
	fiveOrMoreStaff: false,
	businessNumber: "",
};

/** Returns the `form` that edits `shop` or registers a new one, and the action to `remove` it. */
export function useShopEditor(shop) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const form = useEditorForm({
		schema: shopRecord.create,
		defaultValues: shop ?? BLANK,
		changes: ["shops"],
		record: shop,
		read: () => fetchShopToEdit(shop.id),
		create: createShop,
		change: changeShop,
		success: t("common.saved"),
		onDone: () => navigation.goBack(),
	});
	const remove = useAction(() => deleteShop(shop.id), {
		changes: ["shops"],
		ask: {
			title: t("shops.editor.deleteTitle"),
			message: t("shops.editor.deleteMessage"),
			confirmLabel: t("common.delete"),
			destructive: true,
		},
		success: t("shops.editor.deleted"),
		onDone() {
			form.release();
			navigation.popToTop();
		},
	});
	return { form, remove };
}
