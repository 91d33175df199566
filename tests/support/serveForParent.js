// Jest cannot load the server's modules, so it forks this script, which sends back the server's
// URL.
import { startTestServer } from "./testServer.js";

const server = await startTestServer();
process.send(server.url);
process.on("disconnect", () => process.exit());
