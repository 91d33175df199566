import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { showToast } from "../../src/stores/useToastStore";
import { linksIn } from "../../utils/text/linksIn";
import { Chip } from "../ui";

const ICONS = { call: "call-outline", open: "open-outline" };

/** A message's phone numbers and web addresses, each as a button that a thumb can hit. */
export default function MessageLinks({ body }) {
	const { t } = useTranslation();
	return linksIn(body).map(({ kind, label, href }) => (
		<Chip
			key={href}
			role="button"
			icon={ICONS[kind]}
			label={t(`chat.link.${kind}`, { label })}
			// A tablet has no dialler, so the number is shown instead.
			onPress={() => openURL(href).catch(() => showToast("info", label))}
		/>
	));
}
