import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a file, of bytes or text, to the share sheet. */
export async function shareFile(name, bytes, mimeType) {
	const file = new File(Paths.cache, name);
	file.create({ overwrite: true });
	await file.write(bytes);
	await shareAsync(file.uri, { mimeType });
}
