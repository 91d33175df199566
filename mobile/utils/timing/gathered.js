/** Returns a function that runs `work` once, `ms` after the first of a burst of calls. */
export function gathered(work, ms) {
	let timer;
	return () => {
		timer ??= setTimeout(() => {
			timer = undefined;
			work();
		}, ms);
	};
}
