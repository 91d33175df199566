import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** In points. The library's own default is US Letter. */
const A4 = { width: 595, height: 842 };

/** Opens the print dialog on a page of HTML. On iOS, closing the dialog rejects, and is no fault. */
export const printPage = (html) =>
	printAsync({ html, ...A4 }).catch((error) => {
		if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
	});

/** Hands a page of HTML to the share sheet, as a PDF of that name. */
export async function sharePage(html, name) {
	const { uri } = await printToFileAsync({ html, ...A4 });
	const named = new File(Paths.cache, name);
	await new File(uri).move(named, { overwrite: true });
	await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
