import { useState } from "react";

/**
 * Gives `[row, open]` for a sheet that shows one of a list's `rows`. `open` takes the value of a
 * row's `key`, or null to close. The sheet follows changes to its row, and closes if the row leaves
 * the list.
 */
export function useOpenedRow(rows, key) {
	const [id, open] = useState(null);
	const row = rows?.find((candidate) => candidate[key] === id);
	if (id && !row) open(null);
	return [row, open];
}
