// This client calls a running server as an outside one would. Server, app and browser tests share
// it.
import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";

export const PASSWORD = "test-password";

/**
 * `get`, `post`, `put` and `delete` give the body, and throw on a refusal. `send` never throws: it
 * gives `{ status, body }`, for tests about statuses.
 */
export function apiClient(url, token) {
	async function send(method, path, body, headers) {
		const isJson = body !== undefined && !(body instanceof FormData);
		const response = await fetch(`${url}/api${path}`, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(isJson && { "content-type": "application/json" }),
				...headers,
			},
			body: isJson ? JSON.stringify(body) : body,
		});
		const hasJson = response.headers.get("content-type")?.includes("json");
		return {
			status: response.status,
			headers: response.headers,
			body: hasJson ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer()),
		};
	}

	const succeed = (method) => async (path, body) => {
		const answer = await send(method, path, body);
		if (answer.status >= 400)
			throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
		return answer.body;
	};
	const read = succeed("GET");
	const get = (path, query) => read(query ? `${path}?${new URLSearchParams(query)}` : path);

	return {
		token,
		send,
		get,
		post: succeed("POST"),
		put: succeed("PUT"),
		delete: succeed("DELETE"),

		/** Fetches every item of a list, by following its cursors. */
		async getAll(path, query) {
			const items = [];
			let cursor;
			do {
				const page = await get(path, { ...query, ...(cursor && { cursor }) });
				items.push(...page.items);
				cursor = page.nextCursor;
			} while (cursor);
			return items;
		},

		/** Connects a socket, which the caller must close. */
		connect: () =>
			new Promise((resolve, reject) => {
				const socket = io(url, {
					transports: ["websocket"],
					auth: { token },
					forceNew: true,
					reconnection: false,
				});
				socket.once("connect", () => resolve(socket)).once("connect_error", reject);
			}),
	};
}

export const statusOf = async (client, ...request) => (await client.send(...request)).status;

/**
 * Creates an account, and returns its client with its `id`, `loginId` and `user`. Without a `role`,
 * the account is left as it is before set-up.
 */
export async function signUp(url, role, account) {
	const loginId = `test-${randomUUID()}`;
	const { token, user } = await apiClient(url).post("/sign-in", {
		loginId,
		password: PASSWORD,
		create: true,
	});
	const client = apiClient(url, token);
	const displayName = role === "owner" ? "테스트 사장" : "테스트 구직자";
	return {
		...client,
		id: user.id,
		loginId,
		user: role ? await client.put("/me", { activeRole: role, displayName, ...account }) : user,
	};
}
