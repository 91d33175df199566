import { useRecordsDownload } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, Panel, Text } from "../ui";

/** Offers a copy of all contracts and payslips before an account is deleted. */
export default function KeepRecords() {
	const { t } = useTranslation();
	const download = useRecordsDownload();
	return (
		<Panel title={t("papers.keep.title")} icon="download-outline">
			<Text tone="secondary">{t("papers.keep.hint")}</Text>
			<Button
				kind="quiet"
				label={t("papers.keep.download")}
				busy={download.pending}
				onPress={download.run}
			/>
		</Panel>
	);
}
