import { openURL } from "expo-linking";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { linksIn } from "../../utils/text/linksIn";
import { Chip } from "../ui";

const ICONS = { call: "call-outline", open: "open-outline" };

/** Shows each phone number and web address in a message as a button large enough to tap. */
export default function MessageLinks({ body }) {
	const { t } = useTranslation();
	return linksIn(body).map(({ kind, label, href }) => (
		<Chip
			key={href}
			role="button"
			icon={ICONS[kind]}
			label={t(`chat.link.${kind}`, { label })}
			// A device that cannot open the link, such as a tablet with no dialler, shows it instead.
			onPress={() => openURL(href).catch(() => showToast("info", label))}
		/>
	));
}
