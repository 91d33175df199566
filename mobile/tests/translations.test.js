import fs from "node:fs";
import path from "node:path";
import en from "../src/locales/en";
import ko from "../src/locales/ko";

const flatten = (tree, prefix = "") =>
	Object.entries(tree).flatMap(([key, value]) =>
		typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);

const [korean, english] = [ko, en].map((tree) => new Map(flatten(tree)));

const sources = ["app", "components", "hooks", "services", "utils"].flatMap((folder) => {
	const root = path.join(__dirname, "..", folder);
	return fs
		.readdirSync(root, { recursive: true })
		.filter((file) => /\.jsx?$/.test(file))
		.map((file) => fs.readFileSync(path.join(root, file), "utf8"));
});

test("both languages have the same texts, with the same blanks to fill", () => {
	const blanksByKey = (texts) =>
		Object.fromEntries(
			[...texts].map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
		);
	expect(blanksByKey(english)).toEqual(blanksByKey(korean));
	expect([...korean, ...english].filter(([, text]) => text.trim() === "")).toEqual([]);
});

test("every text that the code names exists", () => {
	const named = sources.flatMap((source) =>
		[...source.matchAll(/\bt\(\s*"([^"]+)"/g)].map((match) => match[1]),
	);
	expect(named.length).toBeGreaterThan(0);
	expect(named.filter((key) => !korean.has(key) && !korean.has(`${key}_other`))).toEqual([]);
});

test("no text uses a word that the law bars a job-information service from", () => {
	expect([...korean].filter(([, text]) => /취업\s*(상담|추천|지원)/.test(text))).toEqual([]);
});
