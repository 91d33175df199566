import { stringify } from "csv-stringify/sync";
import { languageOf } from "../../platform/refusals.js";

/** `columns` maps each field to its `{ ko, en }` name. Without the byte order mark, Korean Excel garbles UTF-8. */
export const toCsv = (rows, columns, language) =>
	stringify(rows, {
		bom: true,
		header: true,
		columns: Object.entries(columns).map(([key, name]) => ({ key, header: name[language] })),
		record_delimiter: "windows",
		// With these line ends, a bare line feed would otherwise go unquoted and start a row.
		quoted_match: /[\r\n]/,
		escape_formulas: true,
		// Otherwise a negative amount would be escaped as a formula, and Excel could not add it up.
		cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
	});

/** A handler that answers with the file `NAME-MONTH.csv` from `write(request, language)`. */
export const sendingCsv = (name, write) => async (request, reply) => {
	const csv = await write(request, languageOf(request.headers["accept-language"]));
	return reply
		.type("text/csv; charset=utf-8")
		.header("content-disposition", `attachment; filename="${name}-${request.query.month}.csv"`)
		.send(csv);
};
