import { useNavigation } from "@react-navigation/native";
import { useStanding } from "../../hooks/moderation/useStanding";
import { useTranslation } from "../../src/locales/useTranslation";
import { CountBadge, Panel, Row } from "../ui";

/** Links to the console if the user is an operator, and to the user's holds if there are any. */
export default function StandingRows() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { holds = 0, openCases = null } = useStanding().data ?? {};
	if (holds === 0 && openCases === null) return null;
	const row = (screen, name, icon, count) => (
		<Row
			icon={icon}
			label={t(`moderation.${name}.title`)}
			hint={t(`moderation.${name}.hint`)}
			end={count > 0 ? <CountBadge count={count} /> : undefined}
			onPress={() => navigation.navigate(screen)}
		/>
	);
	return (
		<Panel gap="lg">
			{openCases !== null && row("Console", "console", "shield-outline", openCases)}
			{holds > 0 && row("Holds", "hold", "eye-off-outline", holds)}
		</Panel>
	);
}
