import { makeChat, say } from "../../../tests/support/chat";
import { useLiveStore } from "../../src/stores/useLiveStore";
import { freshPlace, signUp, tap, type, waitFor } from "./app";

const sockets = [];
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

/**
 * Starts a chat, and connects the owner's side on its own socket so that a test can speak as the
 * owner.
 */
export async function startChat(postFields) {
	const place = freshPlace();
	const chat = await makeChat(
		await signUp("owner", { displayName: "박사장" }),
		await signUp("seeker", { displayName: "김민아" }),
		place,
		postFields,
	);
	const socket = await chat.owner.connect();
	sockets.push(socket);
	return {
		...chat,
		place,
		socket,
		path: `chats/${chat.thread.id}`,
		room: `/threads/${chat.thread.id}`,
		ownerSays: (body) => say(socket, chat.thread, body),
		stored: async () =>
			(await chat.owner.get(`/threads/${chat.thread.id}/messages`, { limit: 100 })).items.map(
				({ body }) => body,
			),
	};
}

export async function write(text) {
	await type("Message", text);
	await tap("Send");
}

export const connected = () =>
	waitFor(() => expect(useLiveStore.getState().isConnected).toBe(true));
