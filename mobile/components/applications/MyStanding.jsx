import { useTranslation } from "../../src/locales/useTranslation";
import { Panel } from "../ui";
import StandingLines from "./StandingLines";

/** Shows the seeker's standing with a post, on that post's own screen. */
export default function MyStanding({ card }) {
	const { t } = useTranslation();
	if (!card) return null;
	const [icon, title] = card.application
		? ["document-text", t("people.mine.application")]
		: ["mail", t("people.mine.offer")];
	return (
		<Panel icon={icon} title={title} gap="sm">
			<StandingLines card={card} />
		</Panel>
	);
}
