import fs from "node:fs";
import { latitude, longitude, tryCheck } from "@local-part-time-job/domain";
import { parse } from "csv-parse/sync";
import { OperatorError } from "../../platform/operatorError.js";

const COLUMNS = { lat: latitude, lng: longitude };

function readRows(file) {
	try {
		const bytes = fs.readFileSync(file);
		// Excel's "Unicode text" is UTF-16. The decoder drops either byte order mark.
		const text = new TextDecoder(bytes[0] === 0xff ? "utf-16le" : "utf-8").decode(bytes);
		const header = /^.*\blat\b.*$/im.exec(text)?.[0] ?? "";
		return parse(text, {
			delimiter: ["\t", ";"].find((mark) => header.includes(mark)) ?? ",",
			record_delimiter: ["\r\n", "\n", "\r"],
			info: true,
			relax_column_count: true,
			relax_quotes: true,
			skip_records_with_empty_values: true,
		});
	} catch (error) {
		throw new OperatorError(`Cannot read ${file}: ${error.message}`);
	}
}

/** The `{ lat, lng }` of each row of a CSV file, as a spreadsheet may have saved it. */
export function readPoints(file) {
	const [header, ...rows] = readRows(file);
	const names = header?.record.map((name) => name.trim().toLowerCase()) ?? [];
	if (!Object.keys(COLUMNS).every((column) => names.includes(column)))
		throw new OperatorError(`${file} must begin with a line that names the columns lat and lng.`);
	if (rows.length === 0) throw new OperatorError(`${file} has no rows under its column names.`);

	function readCell({ record, info }, column) {
		const { value, error } = tryCheck(COLUMNS[column], record[names.indexOf(column)]);
		if (error)
			throw new OperatorError(`${file}, line ${info.lines}, ${column}: ${error.fields("en").body}`);
		return value;
	}
	return rows.map((row) => ({ lat: readCell(row, "lat"), lng: readCell(row, "lng") }));
}
