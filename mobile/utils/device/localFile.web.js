export async function fileAt(uri) {
	const part = await (await fetch(uri)).blob();
	return { size: part.size, part };
}
