// One real server, on an in-memory database, serves every screen test of a run.
const { fork } = require("node:child_process");
const { once } = require("node:events");
const path = require("node:path");

module.exports = async function startServer() {
	const server = fork(path.join(__dirname, "../../../tests/support/serveForParent.js"));
	[process.env.TEST_SERVER_URL] = await once(server, "message");
	globalThis.testServer = server;
};
