/** Returns `list` without `item` if it holds it, and otherwise with `item` added at the end. */
export const toggled = (list, item) =>
	list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
