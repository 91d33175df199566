// This module sits between the app and the real server, so that a test can watch, delay or break
// requests. A pattern is matched against lines such as "GET /posts?lat=37.5". Only the app's own
// calls are affected.
const realFetch = global.fetch;

let requests = [];
let faults = [];
let releases = [];

global.fetch = (url, init = {}) => {
	const isFromApp = Boolean(init.headers?.["accept-language"]);
	if (!isFromApp) return realFetch(url, init);
	const line = `${init.method} ${url.split("/api").at(-1)}`;
	requests.push({ line, body: typeof init.body === "string" ? JSON.parse(init.body) : init.body });
	const send = () => realFetch(url, init);
	const fault = faults.find(({ pattern, left }) => left > 0 && pattern.test(line));
	if (!fault) return send();
	fault.left -= 1;
	return fault.apply(send);
};

function addFault(pattern, left, apply) {
	const fault = { pattern, left, apply };
	faults.push(fault);
	return () => (fault.left = 0);
}

/** The app's requests so far, as `{ line, body }`. */
export const requestsLike = (pattern) => requests.filter(({ line }) => pattern.test(line));

/**
 * Imitates a slow link. The server acts at once, but its answers are held until the returned
 * function is called.
 */
export function holdAnswers(pattern = /./) {
	let letThrough;
	const released = new Promise((resolve) => (letThrough = resolve));
	const stop = addFault(
		pattern,
		Infinity,
		async (send) => (await Promise.all([send(), released]))[0],
	);
	function release() {
		stop();
		letThrough();
	}
	releases.push(release);
	return release;
}

/** Lets the server act, but loses its answers. It returns a function that stops doing so. */
export const loseAnswers = (pattern, times = Infinity) =>
	addFault(pattern, times, async (send) => {
		await send();
		throw new TypeError("Network request failed");
	});

/** Answers with a 500 without reaching the server. It returns a function that stops doing so. */
export const failRequests = (pattern, times = Infinity) =>
	addFault(pattern, times, async () => {
		const error = { code: "internal", message: "Something went wrong on the server." };
		return { status: 500, headers: new Map(), text: async () => JSON.stringify({ error }) };
	});

/** Runs `act` once, after the app has sent such a request and before the server gets it. */
export const beforeRequest = (pattern, act) => addFault(pattern, 1, (send) => act().then(send));

export function resetLink() {
	releases.forEach((release) => release());
	[requests, faults, releases] = [[], [], []];
}
