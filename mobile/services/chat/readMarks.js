/**
 * Records how far each thread has been read in the store's `reads`, and keeps each mark there until
 * the server has acknowledged it.
 */
export function createReadMarks({ store, connection }) {
	let isStopped = false;
	const waiting = () => ({ ...store.getState().reads });

	async function report(threadId, seq) {
		const { ok, error } = await connection.ask("message:read", { threadId, seq });
		const { [threadId]: latest, ...others } = waiting();
		const isSettled = ok || error?.code === "not_found";
		if (!isStopped && isSettled && latest === seq) store.setState({ reads: others });
	}

	connection.on("connect", () => {
		for (const [threadId, seq] of Object.entries(waiting())) report(threadId, seq);
	});

	return {
		add(threadId, seq) {
			if (isStopped || waiting()[threadId] > seq) return;
			store.setState({ reads: { ...waiting(), [threadId]: seq } });
			report(threadId, seq);
		},
		stop: () => (isStopped = true),
	};
}
