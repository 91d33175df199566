import { openURL } from "expo-linking";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { IconButton } from "../ui";

/** Opens the phone's dialler. A device without one, such as a tablet, shows the number instead. */
export const dial = (phone) => openURL(`tel:${phone}`).catch(() => showToast("info", phone));

/** A button that dials `phone`. Nothing is drawn if no number was shared. */
export default function CallButton({ phone }) {
	const { t } = useTranslation();
	if (!phone) return null;
	return (
		<IconButton filled icon="call-outline" label={t("posts.call")} onPress={() => dial(phone)} />
	);
}
