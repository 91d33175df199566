import fs from "node:fs";
import { latitude, longitude, tryCheck } from "@local-part-time-job/domain";
import chardet from "chardet";
import { parse } from "csv-parse/sync";
import iconv from "iconv-lite";
import { OperatorError } from "../../platform/operatorError.js";

const COLUMNS = {
	lat: { names: ["lat", "latitude", "위도"], schema: latitude },
	lng: { names: ["lng", "lon", "longitude", "경도"], schema: longitude },
};
const NAMES_LATITUDE = new RegExp(
	`^.*(^|[\\t;,])[" ]*(${COLUMNS.lat.names.join("|")})[" ]*([\\t;,]|$).*`,
	"im",
);

/**
 * Korean Excel saves either Unicode or CP949. A file of numbers has too few letters for chardet to
 * tell one older encoding from another, so it is asked only about Unicode.
 */
function decode(bytes) {
	const unicode = chardet.analyse(bytes).find(({ name }) => name.startsWith("UTF-"));
	return iconv.decode(bytes, unicode?.name ?? "cp949");
}

function readRows(file) {
	try {
		const text = decode(fs.readFileSync(file));
		const header = NAMES_LATITUDE.exec(text)?.[0] ?? "";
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

const placeOf = ({ names }, { record }) =>
	record.findIndex((cell) => names.includes(cell.trim().toLowerCase()));

/**
 * Reads the `{ lat, lng }` of each row of a CSV file. Any lines above the column names are skipped.
 */
export function readPoints(file) {
	const all = readRows(file);
	const header = all.find((row) =>
		Object.values(COLUMNS).every((column) => placeOf(column, row) >= 0),
	);
	if (!header)
		throw new OperatorError(
			`${file} needs a line that names the columns lat and lng (or 위도 and 경도).`,
		);
	const rows = all.slice(all.indexOf(header) + 1);
	if (rows.length === 0) throw new OperatorError(`${file} has no rows under its column names.`);

	const [readLat, readLng] = Object.entries(COLUMNS).map(([name, column]) => {
		const place = placeOf(column, header);
		return ({ record, info }) => {
			const cell = record[place] ?? "";
			const { value, error } = tryCheck(column.schema, cell);
			if (!error) return value;
			throw new OperatorError(
				`${file}, line ${info.lines}, ${name} ${JSON.stringify(cell)}: ${error.fields("en").body}`,
			);
		};
	});
	return rows.map((row) => {
		const point = { lat: readLat(row), lng: readLng(row) };
		// A stray comma in a name moves every later value into the next column.
		if (row.record.length === header.record.length) return point;
		throw new OperatorError(
			`${file}, line ${row.info.lines}: ${row.record.length} values under ${header.record.length} column names. Put quotes around a value that holds a separator.`,
		);
	});
}
