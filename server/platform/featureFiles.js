import fs from "node:fs";

const FEATURES = new URL("../features/", import.meta.url);

const loaded = new Map();

/** Gives the default export of each feature's file of this name, for the features that have one. */
export function loadFromFeatures(fileName) {
	if (!loaded.has(fileName)) loaded.set(fileName, importAll(fileName));
	return loaded.get(fileName);
}

function importAll(fileName) {
	const files = fs.readdirSync(FEATURES).map((name) => new URL(`${name}/${fileName}`, FEATURES));
	return Promise.all(files.filter(fs.existsSync).map(async (file) => (await import(file)).default));
}
