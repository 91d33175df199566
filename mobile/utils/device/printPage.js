import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** This is the size of A4 in points. The library's default is US Letter. */
const A4 = { width: 595, height: 842 };

/**
 * Opens the print dialog for a page of HTML. iOS rejects when the user closes it, which is ignored.
 */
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
