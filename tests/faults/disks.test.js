// These tests run the real command on the embedded database, killing backups and filling a real
// disk.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import sharp from "sharp";
import { storePhoto } from "../../server/features/photos/photos.js";
import { systemClock } from "../../server/platform/clock.js";
import { openDatabase } from "../../server/platform/database/connect.js";
import { createLog } from "../../server/platform/log.js";
import { startSession } from "../../server/platform/sessions.js";
import { apiClient } from "../support/apiClient.js";
import { until } from "../support/chat.js";
import { photoForm } from "../support/fixtures.js";
import { scratchFolder } from "../support/scratchFolder.js";
import { CLI, runCommand, startServerProcess } from "../support/serverProcess.js";
import { mountSmallDisk } from "../support/smallDisk.js";

const MB = 1024 * 1024;
const timeout = 240_000;

const disk = mountSmallDisk(300);
after(() => disk?.unmount());
const skip = !disk && "this user may not mount a file system";
const env = { DATA_DIR: path.join(disk?.folder ?? scratchFolder(), "data") };

async function addAccountWithPhotos() {
	const { db, close } = await openDatabase({ dataDir: env.DATA_DIR }, createLog("error"), {
		create: true,
	});
	const ctx = { db, clock: systemClock };
	const user = db.insertInto("users").values({ createdAt: new Date() }).returning("id");
	const { id: ownerId } = await user.executeTakeFirstOrThrow();
	for (let count = 0; count < 30; count++)
		await storePhoto(ctx, { ownerId, purpose: "shop", jpeg: randomBytes(MB) });
	return startSession(ctx, ownerId).finally(close);
}
const token = await addAccountWithPhotos();

async function serve(t) {
	const server = await startServerProcess(env);
	t.after(() => server.stop("SIGKILL"));
	return { ...server, user: apiClient(server.url, token) };
}

/**
 * Starts a backup, and once it is under way calls `kill` with its process. Waits for its file to
 * go.
 */
async function killBackup(t, kill) {
	const folder = scratchFolder();
	const command = spawn(process.execPath, [CLI, "backup", path.join(folder, "a.gz")], { env });
	const exited = once(command, "exit");
	await once(command.stderr, "data");
	assert.match(fs.readdirSync(folder).join(), /unfinished$/);
	await kill(command);
	await exited;
	await until(() => fs.readdirSync(folder).length === 0, t.signal);
}

test("a killed backup leaves no file, whichever process is killed", { timeout }, async (t) => {
	await killBackup(t, (command) => command.kill("SIGKILL"));
	const first = await serve(t);
	await killBackup(t, (command) => command.kill("SIGKILL"));
	await killBackup(t, () => first.stop("SIGKILL"));

	// The killed backups leave nothing that blocks the next one, which also removes an unfinished file
	// such as a power cut would leave.
	await serve(t);
	const folder = scratchFolder();
	fs.writeFileSync(path.join(folder, `old.gz.${randomUUID()}.unfinished`), "left");
	const { code, stderr } = await runCommand(env, "backup", path.join(folder, "b.gz"));
	assert.deepEqual([code, fs.readdirSync(folder)], [0, ["b.gz"]]);
	assert.match(stderr, /^(Backing up: \d+%\n){5,}$/);
});

test(
	"a backup needs no room on the data disk, and a full target harms nothing",
	{ skip, timeout },
	async (t) => {
		const { user } = await serve(t);
		t.after(disk.makeRoom);
		disk.leaveFree(2 * MB);
		const file = path.join(scratchFolder(), "roomy.gz");
		assert.equal((await runCommand(env, "backup", file)).code, 0);

		const target = mountSmallDisk(2);
		t.after(target.unmount);
		const { code, stderr } = await runCommand(env, "backup", path.join(target.folder, "a.gz"));
		assert.deepEqual([code, fs.readdirSync(target.folder)], [1, []]);
		assert.match(stderr, /Cannot write the backup: ENOSPC/);
		assert.equal((await user.put("/me", { displayName: "그대로" })).displayName, "그대로");

		const restored = await runCommand({ DATA_DIR: scratchFolder() }, "restore", file);
		assert.match(restored.stderr, /Restoring: \d+%/);
		assert.match(restored.stdout, /Restored \d+ records/);
	},
);

test(
	"on a disk that is still full the server exits, and with room it starts",
	{ skip, timeout },
	async (t) => {
		const server = await serve(t);
		await server.user.put("/me", { displayName: "차기 전" });
		t.after(disk.makeRoom);
		disk.leaveFree(3 * MB);
		const noise = { type: "gaussian", mean: 128, sigma: 60 };
		const picture = sharp({ create: { width: 1280, height: 1280, channels: 3, noise } });
		const form = photoForm("shop", await picture.jpeg().toBuffer());
		// The write that fills the disk is either to a table, which gives a 503, or to the log, which
		// stops the server.
		const isFull = () =>
			server.user.post("/photos", form).then(
				() => false,
				() => true,
			);
		await until(isFull, t.signal);
		await server.stop("SIGKILL");
		disk.leaveFree(0);
		await assert.rejects(
			startServerProcess(env),
			/exited with 1: [^]*Check that its disk has room/,
		);

		disk.makeRoom();
		assert.equal((await (await serve(t)).user.get("/me")).displayName, "차기 전");
	},
);
