import { useTranslation } from "react-i18next";
import { printPage, sharePage } from "../../utils/device/printPage";
import { IconButton } from "../ui";

/** For a screen's title. `page()` gives the HTML, and `name` is the PDF's. */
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
