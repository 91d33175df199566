import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Stack, Text } from "../ui";

/** A contract's text, in the reader's language. */
export default function Clauses({ clauses, title }) {
	const { i18n } = useTranslation();
	return (
		<Panel title={title} icon="document-text" gap="lg">
			{clauses.map(({ [i18n.language]: { heading, lines } }, index) => (
				<Stack key={heading} gap="xs">
					<Text variant="label">
						{index + 1}. {heading}
					</Text>
					<Text selectable tone="secondary">
						{lines.join("\n")}
					</Text>
				</Stack>
			))}
		</Panel>
	);
}
