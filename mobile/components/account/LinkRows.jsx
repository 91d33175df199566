import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Row } from "../ui";

/**
 * Draws a row for each link, which is `{ to, params?, icon }`. Its texts are under
 * `account.links.<to>`.
 */
export default function LinkRows({ links }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return links.map(({ to, params, icon }) => (
		<Row
			key={to}
			icon={icon}
			label={t(`account.links.${to}.label`)}
			hint={t(`account.links.${to}.hint`)}
			onPress={() => navigation.navigate(to, params)}
		/>
	));
}
