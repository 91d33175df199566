import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import iconv from "iconv-lite";
import { scratchFolder } from "../../../tests/support/scratchFolder.js";
import { readPoints } from "./pointsFile.js";

const file = path.join(scratchFolder(), "points.csv");

function read(contents) {
	fs.writeFileSync(file, contents);
	return readPoints(file);
}

test("a points file is read however a spreadsheet saved it", () => {
	for (const contents of [
		"lat,lng\n37.5,127.25",
		'\ufeff상호,경도,위도\r\n"커피, 빵",127.25,37.5\r\n,,\r\n',
		"Latest shops, by district\n\nName; LAT ;Lng;\nA; 37.5 ;1.2725E+02;\n",
		'sep=;\r"Latitude";"Longitude"\r"３７.５";"127.25"\r',
		Buffer.from("\ufefflat\tlon\r\n37.5\t127.25\r\n", "utf16le"),
		iconv.encode("위도,경도\r\n37.5,127.25\r\n", "cp949"),
		iconv.encode("상호,위도,경도\r\n커피샾 똠방,37.5,127.25\r\n", "cp949"),
	])
		assert.deepEqual(read(contents), [{ lat: 37.5, lng: 127.25 }], String(contents));
});

test("a file that cannot be read is refused with the line, the value and the cause", () => {
	for (const [contents, message] of [
		["", /names the columns lat and lng/],
		["x,y\n37.5,127", /names the columns lat and lng/],
		["lat,lng\n", /has no rows/],
		["lat,lng\n37.5,127\n\n127,37.5", /line 4, lat "127": Must be 90 or less/],
		["lat;lng\n37,5;127,25", /line 2, lat "37,5": Enter a number/],
		["상호,층,위도,경도\n밥,술,2,37.51,127.01", /line 2: 5 values under 4 column names/],
		["lat,lng\n37.5", /line 2, lng "": This is required/],
	])
		assert.throws(() => read(contents), message);
	assert.throws(() => readPoints(`${file}.missing`), /Cannot read/);
});
