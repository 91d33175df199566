/** Returns a version of `work` whose calls run one after another, even if an earlier one fails. */
export function inTurn(work) {
	let last = Promise.resolve();
	return (...input) => {
		const turn = last.then(() => work(...input));
		last = turn.catch(() => {});
		return turn;
	};
}
