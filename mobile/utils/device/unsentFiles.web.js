// A picked file's `blob:` address dies with the page, so a file that waits to be sent is kept in
// IndexedDB under that address. If the browser refuses to store it, it lasts until the next reload.
import { createStore, delMany, get, keys, set } from "idb-keyval";

const files = createStore("unsent-files", "files");

/** The address at which this page can read each file. */
const opened = new Map();

export async function keepFile(uri) {
	opened.set(uri, uri);
	await fetch(uri)
		.then(async (picked) => set(uri, await picked.blob(), files))
		.catch(() => {});
}

/** Resolves to an address for the file that was picked as `uri`. It is a dead one if the file is gone. */
export async function openFile(uri) {
	if (!opened.has(uri))
		opened.set(
			uri,
			get(uri, files)
				.then(URL.createObjectURL)
				.catch(() => uri),
		);
	return opened.get(uri);
}

export async function dropFiles(uris) {
	for (const uri of uris) {
		URL.revokeObjectURL(await (opened.get(uri) ?? uri));
		opened.delete(uri);
	}
	await delMany(uris, files).catch(() => {});
}

export async function dropFilesExcept(uris) {
	const stored = await keys(files).catch(() => []);
	await dropFiles(stored.filter((uri) => !uris.includes(uri) && !opened.has(uri)));
}
