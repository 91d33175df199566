import { randomUUID } from "expo-crypto";
import { SERVER_URL } from "../src/config/server";
import i18n, { t } from "../src/locales/i18n";
import { onUserLeft, useSessionStore } from "../src/stores/useSessionStore";
import { expireSession } from "./sessionService";

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * The error for a failed call. Its `message` can be shown to users. `status` is 0 if no answer
 * came.
 */
export class ApiError extends Error {
	constructor(status, { code, message, fields }) {
		super(message);
		Object.assign(this, { status, code, fields });
	}

	/** After a lost answer or a server fault, the request may still have been carried out. */
	get mayHaveWorked() {
		return this.status === 0 || this.status >= 500;
	}
}

export const unreachable = () =>
	new ApiError(0, { code: "unreachable", message: t("common.unreachable") });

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
	// Files are read as bytes, because reading them as text would drop the byte order mark.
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
		return { status: response.status, answer, version: response.headers.get("etag") };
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

/** Holds the idempotency keys of POSTs whose outcome is unknown, looked up by path and body. */
const keysInDoubt = new Map();
onUserLeft(() => keysInDoubt.clear());

/**
 * Sends a POST with an Idempotency-Key, so that repeating it cannot create a second record. If no
 * answer comes it retries once, and a later retry by the user reuses the same key. A caller whose
 * body may change between attempts passes its own `key`.
 */
async function post(path, body, key) {
	const { token } = useSessionStore.getState();
	// An idempotency key belongs to an account, so none is sent when nobody is signed in.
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

/**
 * Ends the session of `token`, which need not be the current one, and resolves to whether it ended.
 */
export const endSessionOf = (token) =>
	exchange("POST", "/sign-out", undefined, { authorization: `Bearer ${token}` }).then(
		({ status, answer }) => status === 200 || answer?.error?.code === "unauthorized",
		() => false,
	);

/** Resolves to `{ record, version }`. */
async function getToEdit(path) {
	const exchanging = exchange("GET", path);
	return { record: await answerOf(exchanging), version: (await exchanging).version };
}

export const api = {
	get: (path, query) => request("GET", path + queryString(query)),
	post,
	getToEdit,
	/** With a `version` from `getToEdit`, the server answers 412 if the record has changed since. */
	put: (path, body, version) => request("PUT", path, body, version && { "if-match": version }),
	delete: (path) => request("DELETE", path),
	/** Allows a longer timeout, for an answer that may run to many megabytes. */
	download: (path) => request("GET", path, undefined, undefined, DOWNLOAD_TIMEOUT_MS),
	upload: (path, form, onProgress) => answerOf(exchangeForm(path, form, onProgress)),
};
