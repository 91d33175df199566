// These tests run the app's chat code against the real server while links break and processes die.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { apiClient, signUp } from "../support/apiClient.js";
import { makeChat, say } from "../support/chat.js";
import { assertNothingLost, PATIENCE, startPhone } from "../support/chatPhone.js";
import { scratchFolder } from "../support/scratchFolder.js";
import { startServerProcess } from "../support/serverProcess.js";

const SEED = Number(process.env.FAULT_SEED ?? 20270106);
const MESSAGES_EACH_WAY = 1000;
const MOST_UNSENT = 8;
const timeout = 300_000;

const env = { DATA_DIR: scratchFolder() };
let server = await startServerProcess(env);
after(() => server.stop());

async function killServer() {
	await server.stop("SIGKILL");
	server = await startServerProcess(env);
}

const startChat = async () =>
	makeChat(await signUp(server.url, "owner"), await signUp(server.url, "seeker"));

const FAULTS = [
	(phone) => phone.link.cut(),
	(phone) => phone.link.dropAnswers(PATIENCE.ackMs / 5),
	(phone) => phone.link.dropAnswers(PATIENCE.ackMs * 2),
	(phone) => phone.restart(),
];

test("a resend after a server kill is acknowledged with the first copy", { timeout }, async (t) => {
	const { seeker, thread } = await startChat();
	const clientId = randomUUID();
	async function send() {
		const socket = await apiClient(server.url, seeker.token).connect();
		t.after(() => socket.close());
		return (await say(socket, thread, "한 번만", clientId)).message;
	}
	const first = await send();
	await killServer();
	assert.deepEqual(await send(), first);
	const { items } = await apiClient(server.url, seeker.token).get(`/threads/${thread.id}/messages`);
	assert.deepEqual(items, [first]);
});

test(
	`1,000 messages each way survive cut links, lost answers, restarts and kills (seed ${SEED})`,
	{ timeout },
	async (t) => {
		const { owner, seeker, thread } = await startChat();
		const phones = await Promise.all(
			[owner, seeker].map((user) => startPhone(t, user, thread, () => server.url)),
		);
		const rolls = fc.sample(fc.noBias(fc.nat(119)), { seed: SEED, numRuns: 2 * MESSAGES_EACH_WAY });
		const killsAt = [600, 1400].map((turn) => turn + rolls[turn]);

		let restarted;
		for (const [turn, roll] of rolls.entries()) {
			const phone = phones[turn % 2];
			phone.write();
			FAULTS[roll]?.(phone);
			// Not awaited, so that both keep writing while the server is down.
			if (killsAt.includes(turn)) restarted = killServer();
			await phone.sendDownTo(MOST_UNSENT);
		}
		await restarted;
		await assertNothingLost(t, phones);
	},
);
