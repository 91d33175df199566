/** Gives a version of `work` whose calls run one after another, whether or not they fail. */
export function inTurn(work) {
	let last = Promise.resolve();
	return (...input) => {
		const turn = last.then(() => work(...input));
		last = turn.catch(() => {});
		return turn;
	};
}
