// Jest cannot load the server's modules, so it forks this and is sent the address.
import { startTestServer } from "./testServer.js";

const server = await startTestServer();
process.send(server.url);
process.on("disconnect", () => process.exit());
