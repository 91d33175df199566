// Exports the app for browsers into mobile/dist, unless that already matches the sources.
// Progress goes to stderr, because `npm pack` runs this and its stdout is the tarball's name.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { expo, EXPORTED_API_URL, MOBILE } from "./expo.js";

const DIST = path.join(MOBILE, "dist");
const STAMP = path.join(DIST, ".sources");
const SCRIPTS = "/_expo/static/js/web";
const NOT_SOURCE = /^(node_modules|dist|android|ios|tests|\.expo)$|\.test\./;
const BUILD_SETTINGS = ["API_URL", "MAPBOX_TOKEN", "SENTRY_DSN"];

const filesUnder = (folder) =>
	fs
		.readdirSync(folder, { withFileTypes: true })
		.filter((entry) => !NOT_SOURCE.test(entry.name))
		.flatMap((entry) =>
			entry.isDirectory()
				? filesUnder(path.join(folder, entry.name))
				: path.join(folder, entry.name),
		);

function sourcesHash() {
	const hash = createHash("sha256").update(
		JSON.stringify(BUILD_SETTINGS.map((name) => process.env[name])),
	);
	for (const file of ["package-lock.json", ...filesUnder("domain"), ...filesUnder("mobile")]) {
		hash.update(file).update(fs.readFileSync(file));
	}
	return hash.digest("hex");
}

function compress(file) {
	const bytes = fs.readFileSync(file);
	fs.writeFileSync(`${file}.gz`, gzipSync(bytes));
	fs.writeFileSync(
		`${file}.br`,
		brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
	);
}

/**
 * Lists the scripts that the app fetches once it is idle. They are all of the scripts except those
 * that the page loads itself, and Sentry's.
 */
function listLazyScripts() {
	const page = fs.readFileSync(path.join(DIST, "index.html"), "utf8");
	const scripts = fs
		.readdirSync(path.join(DIST, SCRIPTS))
		.filter((file) => file.endsWith(".js") && !file.startsWith("sentry-") && !page.includes(file))
		.map((file) => `${SCRIPTS}/${file}`);
	fs.writeFileSync(path.join(DIST, "lazy-scripts.json"), JSON.stringify(scripts));
}

const sources = sourcesHash();
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, "utf8") !== sources) {
	console.error("Building the browser app (about a minute the first time)…");
	expo(["export", "--platform", "web"], { env: EXPORTED_API_URL });
	filesUnder(DIST)
		.filter((file) => /\.(js|ttf)$/.test(file))
		.forEach(compress);
	listLazyScripts();
	fs.writeFileSync(STAMP, sources);
}
