import { useNavigation } from "@react-navigation/native";
import { useHasHired } from "../../hooks/hiring/useHiring";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Row } from "../ui";

const ICONS = { Payroll: "receipt", HiringReport: "document-text" };

/**
 * Shown to an owner whose shops are all deleted, since the pay at those shops must still be settled
 * and accounted for.
 */
export default function PastCosts() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!useHasHired()) return null;
	return (
		<Panel gap="xs">
			{Object.entries(ICONS).map(([screen, icon]) => (
				<Row
					key={screen}
					icon={icon}
					label={t(`hiring.tools.${screen}`)}
					onPress={() => navigation.navigate(screen)}
				/>
			))}
		</Panel>
	);
}
