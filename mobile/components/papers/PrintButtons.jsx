import { useTranslation } from "../../src/locales/useTranslation";
import { printPage, sharePage } from "../../utils/device/printPage";
import { IconButton } from "../ui";

/**
 * The print and share buttons for a screen's header. `page()` returns the HTML, and `name` is the
 * PDF's file name.
 */
export default function PrintButtons({ page, name }) {
	const { t } = useTranslation();
	return (
		<>
			<IconButton
				icon="print-outline"
				label={t("papers.print")}
				onPress={() => printPage(page())}
			/>
			<IconButton
				icon="share-outline"
				label={t("papers.share")}
				onPress={() => sharePage(page(), `${name}.pdf`)}
			/>
		</>
	);
}
