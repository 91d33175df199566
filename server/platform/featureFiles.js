import fs from "node:fs";

const FEATURES = new URL("../features/", import.meta.url);

/** The default export of each feature's file of this name, for the features that have one. */
export function loadFromFeatures(fileName) {
	const files = fs.readdirSync(FEATURES).map((name) => new URL(`${name}/${fileName}`, FEATURES));
	return Promise.all(files.filter(fs.existsSync).map(async (file) => (await import(file)).default));
}
