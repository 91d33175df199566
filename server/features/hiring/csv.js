import { stringify } from "csv-stringify/sync";
import { languageOf } from "../../platform/refusals.js";

/**
 * Writes rows as CSV. `columns` maps each field to its `{ ko, en }` heading. The byte order mark is
 * there because Korean Excel garbles UTF-8 without it.
 */
export const toCsv = (rows, columns, language) =>
	stringify(rows, {
		bom: true,
		header: true,
		columns: Object.entries(columns).map(([key, name]) => ({ key, header: name[language] })),
		record_delimiter: "windows",
		// With Windows line ends, the library would not quote a bare line feed, and Excel would start a
		// new row at it.
		quoted_match: /[\r\n]/,
		escape_formulas: true,
		// Otherwise a negative amount would be escaped as a formula, and Excel could not add it up.
		cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
	});

/**
 * Builds a handler that answers with the text from `write(request, language)`, as the file
 * `NAME-MONTH.csv`.
 */
export const sendingCsv = (name, write) => async (request, reply) => {
	const csv = await write(request, languageOf(request.headers["accept-language"]));
	return reply
		.type("text/csv; charset=utf-8")
		.header("content-disposition", `attachment; filename="${name}-${request.query.month}.csv"`)
		.send(csv);
};
