// A server, a seller and two buyers, for the tests of listings.
import { after } from "node:test";
import { startTestServer } from "./testServer.js";

export const server = await startTestServer();
after(server.close);

export const people = () =>
	Promise.all([
		server.signUp("owner", { displayName: "숨은사장" }),
		server.signUp("seeker"),
		server.signUp("seeker"),
	]);
export const enquire = (buyer, { id }) =>
	buyer.post("/threads", { contextType: "premises", contextId: id });

/** Many more of one listing, faster than through the API. */
export async function copyListing({ id }, count) {
	const { db } = server.ctx;
	const row = await db.selectFrom("listings").selectAll().where("id", "=", id).executeTakeFirst();
	const copy = { ...row, id: undefined, band: undefined, priceHistory: undefined };
	await db.insertInto("listings").values(Array(count).fill(copy)).execute();
}
