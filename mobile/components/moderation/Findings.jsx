import { useTranslation } from "../../src/locales/useTranslation";
import { groupFindings } from "../../utils/text/moderationText";
import { Stack, Text } from "../ui";

/** Lists the words that the scam rules found, grouped by the rule that they matched. */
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
