import { once } from "node:events";
import net from "node:net";

/**
 * Starts a loopback TCP relay to the server at `serverUrl()`, which a test can cut or make lose
 * answers.
 */
export async function startLink(serverUrl) {
	const pairs = new Set();
	const relay = net.createServer((phone) => {
		const server = net.connect(new URL(serverUrl()).port, "127.0.0.1");
		const pair = { phone, server };
		pairs.add(pair);
		for (const end of [phone, server]) {
			end.setNoDelay();
			end.on("error", () => {}).on("close", () => sever(pair));
		}
		phone.pipe(server).pipe(phone);
	});
	function sever(pair) {
		pairs.delete(pair);
		pair.phone.destroy();
		pair.server.destroy();
	}
	await once(relay.listen(0, "127.0.0.1"), "listening");

	const cut = () => pairs.forEach(sever);
	return {
		url: `http://127.0.0.1:${relay.address().port}`,
		cut,

		/**
		 * On the current connections, the server still receives but its answers are lost. After `ms` the
		 * connections are cut.
		 */
		dropAnswers(ms) {
			for (const pair of pairs) {
				pair.server.unpipe(pair.phone).resume();
				setTimeout(sever, ms, pair).unref();
			}
		},

		close() {
			relay.close();
			cut();
		},
	};
}
