import assert from "node:assert/strict";
import { test } from "node:test";
import { coarsePoint, distanceBetween, pointFrom } from "@local-part-time-job/domain";
import { nextEvent, say } from "../../../tests/support/chat.js";
import { freshPlace, makeListing, makePhoto } from "../../../tests/support/fixtures.js";
import { noticeKinds } from "../../../tests/support/hireScene.js";
import { copyListing, enquire, people, server } from "../../../tests/support/listingScene.js";
import { reinstateAccount, suspendAccount } from "../moderation/operator.js";

test("nothing gives a confidential listing away until it is revealed, and then to one person", async (t) => {
	const [seller, buyer, chosen] = await people();
	const place = freshPlace();
	const exact = pointFrom(place, 170, 40);
	const photo = await makePhoto(seller, "premises");
	const listing = await makeListing(seller, {
		...exact,
		confidential: true,
		addressText: "비밀로 7",
		photoUrls: [photo],
	});
	const path = `/premises/${listing.id}`;
	const secrets = [seller.id, "숨은사장", "비밀로", photo, String(exact.lat), String(exact.lng)];
	const leaksIn = (seen) => secrets.filter((secret) => JSON.stringify(seen).includes(secret));
	const [buyerSocket, sellerSocket] = await Promise.all([buyer.connect(), seller.connect()]);
	t.after(() => [buyerSocket, sellerSocket].forEach((socket) => socket.close()));
	const seen = [];
	buyerSocket.onAny((...event) => seen.push(event));

	await buyer.put(`/blocks/${seller.id}`);
	const thread = await enquire(buyer, listing);
	const chosenThread = await enquire(chosen, listing);
	seen.push(thread, await buyer.put(`${path}/saved`), await say(buyerSocket, thread, "어디예요?"));
	assert.ok((await say(sellerSocket, thread, "근처예요")).ok);
	await sellerSocket.emitWithAck("message:read", { threadId: thread.id, seq: 1 });
	await seller.put(`${path}/reveals/${chosenThread.id}`);
	const told = nextEvent(buyerSocket, "notice:new");
	await seller.put(path, { price: 70e6 });
	await told;
	for (const route of [
		path,
		`${path}/surroundings`,
		"/me/saved-premises",
		"/threads",
		`/threads/${thread.id}/messages`,
		"/notices",
	])
		seen.push(await buyer.get(route));
	seen.push(
		await buyer.post("/reports", { targetType: "premises", targetId: listing.id, reason: "other" }),
	);
	const refused = await buyer.send("PUT", `${path}/reveals/${thread.id}`);
	const [row] = await buyer.getAll("/premises", place);
	const { pins } = await buyer.get("/premises/pins", place);

	assert.equal(refused.status, 404);
	assert.deepEqual(leaksIn([seen, refused.body, row, pins]), []);
	assert.equal(row.distanceM, distanceBetween(place, coarsePoint(exact)));
	assert.deepEqual(pins, [[place.lat, place.lng, 1]]);
	assert.deepEqual(leaksIn(await chosen.get(path)), secrets);
	assert.ok((await noticeKinds(chosen)).includes("listing_revealed"));

	const latecomer = await server.signUp("seeker");
	await enquire(latecomer, listing);
	await seller.put(path, { confidential: false });
	assert.equal((await latecomer.getAll("/threads"))[0].peer.id, seller.id);
	assert.equal((await buyer.send("GET", path)).status, 404);
	const [ended] = await buyer.getAll("/threads");
	assert.deepEqual([ended.readOnlyReason, leaksIn(ended)], ["ended", []], "the chat has ended");
});

test("turning confidential takes the old title and photos out of chats, notices and saved lists", async () => {
	const [seller, enquirer, saver] = await people();
	const [kept, dropped, shared] = await Promise.all(
		[1, 2, 3].map(() => makePhoto(seller, "premises")),
	);
	const listing = await makeListing(seller, {
		...pointFrom(freshPlace(), 170, 40),
		title: "달빛카페",
		photoUrls: [kept, dropped, shared],
	});
	await makeListing(seller, { ...freshPlace(), photoUrls: [shared] });
	const path = `/premises/${listing.id}`;
	await enquire(enquirer, listing);
	await saver.put(`${path}/saved`);
	await seller.put(path, { price: 70e6 });

	const { photoUrls } = await seller.put(path, {
		confidential: true,
		title: "작은 가게",
		photoUrls: [kept, shared],
	});
	await enquire(saver, listing);
	const seenBy = async (user) =>
		JSON.stringify(
			await Promise.all(
				[path, "/me/saved-premises", "/threads", "/notices"].map((route) => user.get(route)),
			),
		);
	const secrets = [
		"달빛카페",
		seller.id,
		"숨은사장",
		listing.addressText,
		String(listing.lat),
		...photoUrls,
	];
	const knownTo = async (user) => {
		const seen = await seenBy(user);
		return secrets.filter((secret) => seen.includes(secret));
	};
	assert.deepEqual(await knownTo(saver), []);
	assert.deepEqual(await knownTo(enquirer), secrets.slice(1));
	const statusOf = async (url) => (await fetch(server.url + url)).status;
	assert.deepEqual(
		await Promise.all([kept, dropped, shared, ...photoUrls].map(statusOf)),
		[404, 404, 200, 200, 200],
	);
});

test("a suspended seller's listings, confidential ones too, are gone until the seller is reinstated", async () => {
	const [seller, buyer] = await people();
	const place = freshPlace();
	const neighbour = await makeListing(await server.signUp("owner"), place);
	const listing = await makeListing(seller, { ...place, confidential: true });
	await copyListing(await makeListing(seller, place), 3);
	await buyer.put(`/premises/${listing.id}/saved`);
	const shown = async () => ({
		listed: (await buyer.getAll("/premises", place)).length,
		pinned: (await buyer.get("/premises/pins", place)).pins[0][2],
		saved: (await buyer.getAll("/me/saved-premises")).length,
		compared: (await buyer.get(`/premises/${neighbour.id}/surroundings`)).comparison.length > 0,
		detail: (await buyer.send("GET", `/premises/${listing.id}`)).status,
	});
	await suspendAccount(server.ctx, { account: seller.id });
	assert.deepEqual(await shown(), { listed: 1, pinned: 1, saved: 0, compared: false, detail: 404 });
	await assert.rejects(enquire(buyer, listing), /404/);
	await reinstateAccount(server.ctx, { account: seller.id });
	assert.deepEqual(await shown(), { listed: 6, pinned: 6, saved: 1, compared: true, detail: 200 });
});
