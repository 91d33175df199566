const IDLE_AFTER_MS = 1500;

/** A script only defines its modules, so `import()` later finds them with no network or work now. */
const define = (src) =>
	new Promise((onload, onerror) =>
		document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror })),
	);

async function defineAll() {
	const scripts = await (await fetch("/lazy-scripts.json")).json();
	await Promise.all(scripts.map(define));
}

/** Fetches the screens that load on demand once the first is up, so that they open offline too. */
export function prefetchScreens() {
	const tryAgainWhenOnline = () =>
		window.addEventListener("online", prefetchScreens, { once: true });
	setTimeout(() => defineAll().catch(tryAgainWhenOnline), IDLE_AFTER_MS);
}
