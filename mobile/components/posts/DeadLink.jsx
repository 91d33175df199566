import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, EmptyState, Screen } from "../ui";

/** A guest sees this screen after following a link to a post or shop that is no longer public. */
export default function DeadLink({ title }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Screen scroll title={title}>
			<EmptyState icon="time-outline" title={t("finding.gone.title")} hint={t("finding.gone.hint")}>
				<Button label={t("finding.gone.action")} onPress={() => navigation.popTo("Browse")} />
			</EmptyState>
		</Screen>
	);
}
