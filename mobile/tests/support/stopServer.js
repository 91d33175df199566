module.exports = function stopServer() {
	globalThis.testServer.kill();
};
