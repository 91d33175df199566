import {
	idParams,
	joinSchema,
	messagesQuery,
	pageQuery,
	readSchema,
	sendSchema,
	threadContextSchema,
} from "@local-part-time-job/domain";
import { joinedThread } from "./access.js";
import { listMessages, markRead, sendMessage } from "./messages.js";
import { openThread } from "./opening.js";
import { countUnreadMessages, endThread, listThreads, readThread } from "./threads.js";

const THREAD =
	"A thread has `contextType`, `contextId`, `subjectId` (its post or listing), `title`, `isHost`, " +
	"`hostConcealed`, `participantIds`, `peer: { id, displayName, deleted, concealed }`, `lastSeq`, " +
	"`lastMessageAt`, `lastMessageBody`, `unreadCount`, `peerReadSeq` and `readOnlyReason` (null, " +
	"`deleted`, `ended`, `suspended` or `blocked`), `blockedByMe`, `removedSeqs` (the messages that " +
	"were taken down), `hireId` and its latest `appointment`. A concealed host has no name, and the thread's id is given in place of the host's.";

export default async function chatRoutes(app, { ctx }) {
	app.post(
		"/threads",
		{
			cost: "write",
			schema: {
				summary:
					"Starts the thread about a post, application, offer or listing (201), or gives the existing one (200)",
				description: THREAD,
				body: threadContextSchema,
			},
		},
		async ({ user, body }, reply) => {
			const { id, created } = await openThread(ctx, user.id, body);
			return reply.code(created ? 201 : 200).send(await readThread(ctx, user.id, id));
		},
	);

	app.get(
		"/threads",
		{
			cost: "read",
			schema: {
				summary: "One's threads, by last message",
				description: THREAD,
				querystring: pageQuery,
			},
		},
		({ user, query }) => listThreads(ctx, user.id, query),
	);

	app.get(
		"/threads/unread",
		{
			cost: "read",
			schema: { summary: "The `{ count }` of unread messages in all of one's threads" },
		},
		({ user }) => countUnreadMessages(ctx, user.id),
	);

	app.get(
		"/threads/:id",
		{ cost: "read", schema: { summary: "One thread", description: THREAD, params: idParams } },
		({ user, params }) => readThread(ctx, user.id, params.id),
	);

	app.get(
		"/threads/:id/messages",
		{
			cost: "read",
			schema: {
				summary: "A page of messages, ascending by `seq`",
				description:
					"The latest page, or the last one before `beforeSeq`; its cursor leads to older ones. " +
					"With `afterSeq`, the first ones after it; its cursor leads to newer ones.",
				params: idParams,
				querystring: messagesQuery,
			},
		},
		({ user, params, query }) => listMessages(ctx, user.id, params.id, query),
	);

	app.post(
		"/threads/:id/end",
		{
			cost: "write",
			schema: {
				summary:
					"Ends a chat whose host is concealed, in place of a block that would reveal who the host is",
				params: idParams,
			},
		},
		({ user, params }) => endThread(ctx, user.id, params.id),
	);

	ctx.realtime.on(
		"thread:join",
		{ cost: "read", schema: joinSchema },
		async (user, { threadId }) => {
			const { lastSeq } = await joinedThread(ctx, user.id, threadId);
			return { lastSeq };
		},
	);

	ctx.realtime.on("message:send", { cost: "write", schema: sendSchema }, async (user, draft) => ({
		message: await sendMessage(ctx, user.id, draft),
	}));

	ctx.realtime.on("message:read", { cost: "write", schema: readSchema }, (user, mark) =>
		markRead(ctx, user.id, mark),
	);
}
