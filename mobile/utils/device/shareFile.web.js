/** A browser has no share sheet for files, so the file is downloaded. */
export async function shareFile(name, bytes, type) {
	const href = URL.createObjectURL(new Blob([bytes], { type }));
	Object.assign(document.createElement("a"), { href, download: name }).click();
	URL.revokeObjectURL(href);
}
