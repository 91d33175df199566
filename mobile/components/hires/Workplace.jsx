import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Text } from "../ui";

/** Tells the worker where to report: the shop's address, and the owner's note. */
export default function Workplace({ hire: { terms, reportNote } }) {
	const { t } = useTranslation();
	return (
		<Panel icon="location" title={t("hires.report.place")} gap="sm">
			<Text selectable>{terms.addressText}</Text>
			{reportNote ? (
				<Text selectable tone="secondary">
					{reportNote}
				</Text>
			) : null}
		</Panel>
	);
}
