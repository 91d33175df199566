const IDLE_AFTER_MS = 1500;

/**
 * Running one of these scripts only defines its modules. That costs little now, and lets a later
 * `import()` find them without the network.
 */
const define = (src) =>
	new Promise((onload, onerror) =>
		document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror })),
	);

async function defineAll() {
	const scripts = await (await fetch("/lazy-scripts.json")).json();
	await Promise.all(scripts.map(define));
}

/**
 * Fetches the code of the screens that load on demand, shortly after the first screen is drawn, so
 * that they can be opened offline too.
 */
export function prefetchScreens() {
	const tryAgainWhenOnline = () =>
		window.addEventListener("online", prefetchScreens, { once: true });
	setTimeout(() => defineAll().catch(tryAgainWhenOnline), IDLE_AFTER_MS);
}
