import { useTranslation } from "react-i18next";
import { groupFindings } from "../../utils/text/moderationText";
import { Stack, Text } from "../ui";

/** Which words the scam rules found, and what each looks like. */
export default function Findings({ findings }) {
	useTranslation();
	return groupFindings(findings).map(({ rule, label, words }) => (
		<Stack key={rule} gap="xxs">
			<Text variant="caption" tone="secondary">
				{label}
			</Text>
			<Text variant="label" hue="rose">
				{words}
			</Text>
		</Stack>
	));
}
