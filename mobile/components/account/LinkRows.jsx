import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Row } from "../ui";

/**
 * Draws a row for each link, which is `{ to, icon, hint? }`. Its label is under
 * `account.links.<to>`, and `hint` is the key of a text.
 */
export default function LinkRows({ links }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return links.map(({ to, icon, hint }) => (
		<Row
			key={to}
			icon={icon}
			label={t(`account.links.${to}.label`)}
			hint={hint && t(hint)}
			onPress={() => navigation.navigate(to)}
		/>
	));
}
