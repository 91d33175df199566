import { randomUUID } from "expo-crypto";
import { SERVER_URL } from "../src/config/server";
import i18n from "../src/locales/i18n";
import { onUserLeft, useSessionStore } from "../src/stores/useSessionStore";
import { expireSession } from "./sessionService";

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A call that failed, with a `message` fit to show. `status` is 0 if no answer came. */
export class ApiError extends Error {
	constructor(status, { code, message, fields }) {
		super(message);
		Object.assign(this, { status, code, fields });
	}

	/** A request with no answer may still have been carried out, which a refused one never is. */
	get mayHaveWorked() {
		return this.status === 0 || this.status >= 500;
	}
}

const unreachable = () =>
	new ApiError(0, { code: "unreachable", message: i18n.t("common.unreachable") });

/** Empty values are left out, and lists are joined with commas. */
function queryString(query = {}) {
	const pairs = Object.entries(query).filter(([, value]) => value != null && String(value) !== "");
	return pairs.length > 0
		? `?${new URLSearchParams(pairs.map(([name, value]) => [name, String(value)]))}`
		: "";
}

export function requestHeaders() {
	const { token } = useSessionStore.getState();
	return { "accept-language": i18n.language, ...(token && { authorization: `Bearer ${token}` }) };
}

async function readAnswer(response) {
	// As text, a file would lose its byte order mark.
	if (/^text\/(csv|calendar)/.test(response.headers.get("content-type")))
		return new Uint8Array(await response.arrayBuffer());
	const text = await response.text();
	return text ? JSON.parse(text) : null;
}

async function exchange(method, path, body, headers, timeoutMs = TIMEOUT_MS) {
	const timeout = new AbortController();
	const timer = setTimeout(() => timeout.abort(), timeoutMs);
	try {
		const response = await fetch(`${SERVER_URL}/api${path}`, {
			method,
			signal: timeout.signal,
			headers: {
				...requestHeaders(),
				...headers,
				...(body && { "content-type": "application/json" }),
			},
			body: body && JSON.stringify(body),
		});
		// On Android, Expo's fetch never finishes reading a body that was cut off (expo/expo#48124).
		const answer = await new Promise((resolve, reject) => {
			timeout.signal.addEventListener("abort", reject);
			readAnswer(response).then(resolve, reject);
		});
		return { status: response.status, answer };
	} catch {
		// An answer that is not JSON came from a proxy or a captive portal, not from our server.
		throw unreachable();
	} finally {
		clearTimeout(timer);
	}
}

/**
 * Only XMLHttpRequest reports an upload's progress, and on phones only it can send a file by its
 * `uri`: Expo's fetch refuses such a part.
 */
async function exchangeForm(path, form, onProgress) {
	const xhr = new XMLHttpRequest();
	await new Promise((resolve) => {
		xhr.open("POST", `${SERVER_URL}/api${path}`);
		for (const header of Object.entries(requestHeaders())) xhr.setRequestHeader(...header);
		xhr.timeout = UPLOAD_TIMEOUT_MS;
		xhr.responseType = "json";
		xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
		xhr.onloadend = resolve;
		xhr.send(form);
	});
	if (!xhr.response) throw unreachable();
	return { status: xhr.status, answer: xhr.response };
}

async function answerOf(exchanging) {
	const { token } = useSessionStore.getState();
	const { status, answer } = await exchanging;
	if (status < 400) return answer;
	if (!answer?.error?.code) throw unreachable();
	if (answer.error.code === "unauthorized") await expireSession(token);
	throw new ApiError(status, answer.error);
}

const request = (...call) => answerOf(exchange(...call));

/** The keys of the creates whose outcome is not known, by path and body. */
const keysInDoubt = new Map();
onUserLeft(() => keysInDoubt.clear());

/**
 * Sends an Idempotency-Key, so that a lost answer can be asked for again, here and then by the
 * user, with no second record. A caller whose body may change between tries gives its own `key`.
 */
async function post(path, body, key) {
	const { token } = useSessionStore.getState();
	// An idempotency key belongs to one account, so the keys are forgotten when the user leaves.
	if (!token) return request("POST", path, body);
	const call = JSON.stringify([path, body]);
	const headers = { "idempotency-key": key ?? keysInDoubt.get(call) ?? randomUUID() };
	keysInDoubt.delete(call);
	const send = () => request("POST", path, body, headers);
	try {
		return await send().catch((error) => {
			if (error.status !== 0 || useSessionStore.getState().token !== token) throw error;
			return send();
		});
	} catch (error) {
		if (error.mayHaveWorked) keysInDoubt.set(call, headers["idempotency-key"]);
		throw error;
	}
}

/** Ends the session of `token`, which need not be the present one. Resolves to whether it is over. */
export const endSessionOf = (token) =>
	exchange("POST", "/sign-out", undefined, { authorization: `Bearer ${token}` }).then(
		({ status, answer }) => status === 200 || answer?.error?.code === "unauthorized",
		() => false,
	);

export const api = {
	get: (path, query) => request("GET", path + queryString(query)),
	post,
	put: (path, body) => request("PUT", path, body),
	delete: (path) => request("DELETE", path),
	/** For an answer that grows with the account, and may run to many megabytes. */
	download: (path) => request("GET", path, undefined, undefined, DOWNLOAD_TIMEOUT_MS),
	upload: (path, form, onProgress) => answerOf(exchangeForm(path, form, onProgress)),
};
