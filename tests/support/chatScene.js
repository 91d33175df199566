// A server with its rate limits on, and a chat with a socket on each side.
import { after } from "node:test";
import { makeChat } from "./chat.js";
import { startTestServer } from "./testServer.js";

export const server = await startTestServer({ env: { RATE_LIMITS: "on" } });
after(server.close);
export const opening = (user, contextType, contextId) =>
	user.send("POST", "/threads", { contextType, contextId });

/** A socket that closes with the test, and keeps in `heard` every event that it got. */
export async function connect(t, user) {
	const socket = await user.connect();
	t.after(() => socket.close());
	socket.heard = [];
	return socket.onAny((event, payload) => socket.heard.push({ event, ...payload }));
}

export async function startChat(t) {
	const chat = await makeChat(await server.signUp("owner"), await server.signUp("seeker"));
	const [ownerSocket, seekerSocket] = [await connect(t, chat.owner), await connect(t, chat.seeker)];
	return { ...chat, ownerSocket, seekerSocket, path: `/threads/${chat.thread.id}` };
}
