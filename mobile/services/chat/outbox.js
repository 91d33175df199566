const MOST_TRIES = 3;

export const hasFailed = (draft) => draft.failures >= MOST_TRIES;

/**
 * Sends the store's messages one at a time, in order, and keeps each until it is acknowledged. When
 * one fails, the later ones in its thread fail too and all are retried together, so that no message
 * overtakes another. A draft's `photo` goes to `uploadPhoto` first, and the URL is kept for later
 * attempts. `uploadPhoto` returns null for a photo that can never be sent.
 */
export function createOutbox({
	store,
	connection,
	uploadPhoto,
	onSent,
	onRefused,
	pauseMs = 1000,
}) {
	let isSending = false;
	let isStopped = false;

	const change = (next) => store.setState(({ unsent }) => ({ unsent: next(unsent) }));
	const remove = (clientId) =>
		change((unsent) => unsent.filter((draft) => draft.clientId !== clientId));
	const setFailures = (picks, failures) =>
		change((unsent) => unsent.map((draft) => (picks(draft) ? { ...draft, failures } : draft)));

	const setPhotoUrl = (clientId, photoUrl) =>
		change((unsent) =>
			unsent.map((draft) => (draft.clientId === clientId ? { ...draft, photoUrl } : draft)),
		);

	/**
	 * Uploads a draft's photo, and returns an answer only on failure. A photo that can never be sent
	 * is dropped, so that it does not hold up the messages behind it.
	 */
	async function upload(clientId, photo) {
		try {
			const url = await uploadPhoto(photo);
			if (isStopped) return;
			if (url) setPhotoUrl(clientId, url);
			else remove(clientId);
		} catch {
			return { ok: false, cut: !connection.isConnected() };
		}
	}

	async function attempt({ failures, photo, ...draft }) {
		const needsUpload = photo && !draft.photoUrl;
		const answer = await (needsUpload
			? upload(draft.clientId, photo)
			: connection.ask("message:send", draft));
		if (isStopped || !answer || answer.cut) return;
		if (answer.ok) {
			onSent(answer.message);
			return remove(draft.clientId);
		}
		// The server deletes an unused photo after a day, so a refused URL is forgotten and the photo is
		// uploaded again.
		if (answer.error?.fields?.photoUrl) setPhotoUrl(draft.clientId, null);
		if (answer.error) onRefused(draft.threadId);
		if (failures + 1 === MOST_TRIES)
			return setFailures(({ threadId }) => threadId === draft.threadId, MOST_TRIES);
		setFailures(({ clientId }) => clientId === draft.clientId, failures + 1);
		await new Promise((resolve) => setTimeout(resolve, pauseMs));
	}

	const nextDraft = () =>
		!isStopped &&
		connection.isConnected() &&
		store.getState().unsent.find((draft) => !hasFailed(draft));

	async function flush() {
		if (isSending) return;
		isSending = true;
		for (let draft = nextDraft(); draft; draft = nextDraft()) await attempt(draft);
		isSending = false;
	}
	connection.on("connect", flush);

	function retry(threadId) {
		setFailures((draft) => draft.threadId === threadId && hasFailed(draft), 0);
		flush();
	}

	return {
		retry,
		remove,
		send(draft) {
			change((unsent) => [...unsent, { ...draft, failures: 0 }]);
			retry(draft.threadId);
		},
		stop: () => (isStopped = true),
	};
}
