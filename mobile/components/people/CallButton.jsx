import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { showToast } from "../../src/stores/useToastStore";
import { IconButton } from "../ui";

/** A tablet has no dialler, so the number is shown instead. */
export const dial = (phone) => openURL(`tel:${phone}`).catch(() => showToast("info", phone));

/** Dials `phone`. It is absent when no number was shared. */
export default function CallButton({ phone }) {
	const { t } = useTranslation();
	if (!phone) return null;
	return (
		<IconButton filled icon="call-outline" label={t("posts.call")} onPress={() => dial(phone)} />
	);
}
