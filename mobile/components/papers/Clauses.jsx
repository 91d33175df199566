import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Stack, Text } from "../ui";

/** A contract's text, in the reader's language. */
export default function Clauses({ clauses, title }) {
	const { i18n } = useTranslation();
	return (
		<Panel title={title} icon="document-text" gap="xl">
			{clauses.map(({ [i18n.language]: { heading, lines } }, index) => (
				<Stack key={heading} gap="sm">
					<Text variant="label" tone="secondary">
						{index + 1}. {heading}
					</Text>
					{lines.map((line, place) => (
						<Text key={place} selectable>
							{line}
						</Text>
					))}
				</Stack>
			))}
		</Panel>
	);
}
