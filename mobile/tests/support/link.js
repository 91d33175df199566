// The network between the app and the real server, for a test to watch, slow down and break.
// A pattern is matched against lines such as "GET /posts?lat=37.5". Only the app's own calls match.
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

/** A slow link: the server acts at once, but its answers wait for the function that this gives. */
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

/** The server acts, but its answer never arrives. Gives a function that mends the link. */
export const loseAnswers = (pattern, times = Infinity) =>
	addFault(pattern, times, async (send) => {
		await send();
		throw new TypeError("Network request failed");
	});

/** The server fails without acting. Gives a function that mends it. */
export const failRequests = (pattern, times = Infinity) =>
	addFault(pattern, times, async () => {
		const error = { code: "internal", message: "Something went wrong on the server." };
		return { status: 500, headers: new Map(), text: async () => JSON.stringify({ error }) };
	});

export function resetLink() {
	releases.forEach((release) => release());
	[requests, faults, releases] = [[], [], []];
}
