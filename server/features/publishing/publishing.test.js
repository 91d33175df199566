import assert from "node:assert/strict";
import { test } from "node:test";
import { NOTICE_KINDS, pointFrom } from "@local-part-time-job/domain";
import {
	freshPlace,
	GANGNAM,
	makePost,
	makeProfile,
	makeShop,
} from "../../../tests/support/fixtures.js";
import { hiringScene } from "../../../tests/support/hiringScene.js";
import {
	refusal,
	scene,
	server,
	setKoreanTime,
	WEDNESDAY,
} from "../../../tests/support/publishingScene.js";

test("acceptance 6: a post below the minimum wage is not published, but may be a draft", async () => {
	const { publish, change } = await scene();
	const tooLow = refusal(422, "wage_below_minimum", "hourlyWage");
	await assert.rejects(publish({ hourlyWage: 10_699 }), tooLow);
	const draft = await publish({ hourlyWage: 10_699, status: "draft" });
	await assert.rejects(change(draft, { status: "open" }), tooLow);
	const open = await change(draft, { status: "open", hourlyWage: "10,700원" });
	assert.deepEqual([open.status, open.hourlyWage], ["open", 10_700]);
	await assert.rejects(change(open, { hourlyWage: 10_000 }), tooLow);
});

test("what does not belong to the category is a 422 that names it", async () => {
	const { publish, change } = await scene();
	const strangers = {
		specialty: "grill",
		requiredCertificates: ["korean_cook"],
		preferredCertificates: ["bartender"],
		perDeliveryFee: 1000,
		kitchenSize: 3,
	};
	for (const [field, value] of Object.entries(strangers))
		await assert.rejects(publish({ [field]: value }), refusal(422, "invalid", field));
	const banquet = await publish({ category: "restaurant", specialty: "catering", guestCount: 200 });
	await assert.rejects(
		change(banquet, { specialty: "buffet" }),
		refusal(422, "invalid", "guestCount"),
	);
});

test("a draft, a deleted post and a blocked owner's post are not there for others", async () => {
	const { owner, seeker, shop, publish } = await scene();
	const [draft, deleted, open] = [
		await publish({ status: "draft" }),
		await publish(),
		await publish(),
	];
	await owner.delete(`/posts/${deleted.id}`);
	const statusFor = async (user, method, post, body) =>
		(await user.send(method, `/posts/${post.id}`, body)).status;
	assert.deepEqual(
		[
			await statusFor(seeker, "GET", draft),
			await statusFor(owner, "GET", deleted),
			await statusFor(owner, "PUT", deleted, { status: "open" }),
			await statusFor(seeker, "PUT", open, { title: "남의 글" }),
			await statusFor(seeker, "DELETE", open),
		],
		[404, 404, 404, 404, 404],
	);
	const shown = async () => (await seeker.getAll(`/shops/${shop.id}/posts`)).map((post) => post.id);
	assert.deepEqual(await shown(), [open.id]);
	await owner.put(`/blocks/${seeker.id}`);
	assert.deepEqual([await statusFor(seeker, "GET", open), await shown()], [404, []]);
});

test("only an owner posts, and only at a shop of that owner's", async () => {
	const { seeker, shop } = await scene();
	await assert.rejects(makePost(seeker, shop), refusal(403, "role_required"));
	await assert.rejects(makePost(await server.signUp("owner"), shop), refusal(404, "not_found"));
});

test("the phone number is carried only while it is shared and the post is open", async () => {
	const { seeker, publish, change } = await scene();
	const post = await publish();
	const phoneAfter = async (changes) => {
		await change(post, changes);
		return (await seeker.get(`/posts/${post.id}`)).phone;
	};
	assert.equal(await phoneAfter({}), undefined);
	assert.equal(await phoneAfter({ sharePhone: true }), "010-1234-5678");
	assert.equal(await phoneAfter({ status: "closed" }), undefined);
});

test("a view is counted once a person, and never the owner's", async () => {
	const { owner, seeker, publish } = await scene();
	const post = await publish();
	await Promise.all([owner, seeker, seeker].map((user) => user.get(`/posts/${post.id}`)));
	const views = await server.ctx.db
		.selectFrom("postViews")
		.select("viewerId")
		.where("postId", "=", post.id)
		.execute();
	assert.deepEqual(views, [{ viewerId: seeker.id }]);
});

test("posts follow their shop, and a drink-led shop's are always for adults", async () => {
	const { owner, shop, publish, change } = await scene();
	const [anyone, adults] = [await publish(), await publish({ adultsOnly: true })];
	const read = (post) => owner.get(`/posts/${post.id}`);
	const place = pointFrom(GANGNAM, 900);
	await owner.put(`/shops/${shop.id}`, { name: "새 이름", ...place });
	const moved = await read(adults);
	assert.deepEqual([moved.shopName, moved.lat, moved.adultsOnly], ["새 이름", place.lat, true]);
	assert.equal((await read(anyone)).adultsOnly, false);

	await owner.put(`/shops/${shop.id}`, { category: "pub" });
	assert.equal((await read(anyone)).adultsOnly, true);
	assert.equal((await change(anyone, { adultsOnly: false })).adultsOnly, true);
	const atThePub = await publish();
	assert.equal((await change(atThePub, { headcount: 2 })).adultsOnly, true);

	await owner.put(`/shops/${shop.id}`, { category: "cafe" });
	const ages = await Promise.all([anyone, atThePub, adults].map(read));
	assert.deepEqual(
		ages.map((post) => post.adultsOnly),
		[false, false, true],
	);
});

test("the dashboard counts posts by status and shop, and finds those with new applicants", async () => {
	setKoreanTime(`${WEDNESDAY}T16:00`);
	const { owner, shop, post, anotherPost, ...hiring } = await hiringScene(server);
	const tonight = await anotherPost({ period: "same_day" });
	await anotherPost({ status: "draft" });
	await makePost(owner, await makeShop(owner), { today: WEDNESDAY });
	const seeker = await hiring.seeker("Mina");
	for (const to of [post, tonight]) await hiring.apply(seeker, { to });

	setKoreanTime("2027-01-07T02:00");
	const counts = { openCount: 2, draftCount: 1, closedCount: 1, newApplicantCount: 1 };
	assert.deepEqual(await owner.get("/me/posts/summary"), counts);
	assert.deepEqual(await owner.get("/me/posts/summary", { shopId: shop.id }), {
		...counts,
		openCount: 1,
	});
	const toReview = await owner.getAll("/me/posts", { toReview: true });
	assert.deepEqual(
		toReview.map(({ id }) => id),
		[post.id],
	);

	const waiting = async () => [
		(await owner.get("/me/posts/summary")).newApplicantCount,
		...(await owner.getAll("/me/posts", { toReview: true })).map((one) => one.newApplicantCount),
	];
	const junho = await hiring.seeker("Junho", {});
	const offer = `/offers/${(await hiring.offer(junho)).id}`;
	assert.deepEqual(await waiting(), [1, 1]);
	await junho.put(offer, { status: "accepted" });
	assert.deepEqual(await waiting(), [2, 2]);
	await owner.put(offer, { hired: true });
	assert.deepEqual(await waiting(), [1, 1]);
	await owner.put(offer, { hired: false });
	const { id } = await hiring.apply(junho);
	assert.deepEqual(await waiting(), [2, 2], "the seeker waits once, by offer and application");
	await owner.put(offer, { hired: true });
	assert.deepEqual(await waiting(), [1, 1], "a hire by offer answers the application too");
	await owner.put(offer, { hired: false });
	await owner.put(`/applications/${id}`, { status: "rejected" });
	assert.deepEqual(await waiting(), [1, 1]);
	await owner.put(`/blocks/${seeker.id}`);
	assert.deepEqual(await waiting(), [0]);
});

test("an owner has at most 200 open posts, even in a race", async () => {
	const { owner, publish, change } = await scene();
	const { id, ...first } = await publish();
	await server.ctx.db.insertInto("posts").values(Array(198).fill(first)).execute();
	const racers = await Promise.allSettled([publish(), publish(), publish()]);
	assert.deepEqual(racers.map(({ status }) => status).sort(), [
		"fulfilled",
		"rejected",
		"rejected",
	]);
	const draft = await publish({ status: "draft" });
	await assert.rejects(change(draft, { status: "open" }), refusal(409, "too_many_open_posts"));
	await change({ id }, { status: "closed" });
	await change(draft, { status: "open" });
	assert.equal(
		new Set((await owner.getAll("/me/posts", { status: "open", limit: 70 })).map((post) => post.id))
			.size,
		200,
	);
});

test("a same-day post is announced once, to those who want that work there on that day", async () => {
	const { owner } = await scene();
	const place = freshPlace();
	const shop = await makeShop(owner, place);
	const cases = {
		fits: [{}, 1],
		hidden: [{ visible: false }, 1],
		"any day": [{ availableDays: [] }, 1],
		"travels far": [{ ...pointFrom(place, 8000, 0), radiusKm: 10 }, 1],
		"too far": [pointFrom(place, 4000, 0), 0],
		"other trade": [{ categories: ["hall"] }, 0],
		"long-term only": [{ periods: ["long"] }, 0],
		"weekends only": [{ availableDays: [0, 6] }, 0],
		muted: [{}, 0],
		blocking: [{}, 0],
		owner: [{}, 0],
	};
	await owner.put("/me", { activeRole: "seeker" });
	const people = { owner };
	for (const [name, [profile]] of Object.entries(cases)) {
		people[name] ??= await server.signUp("seeker");
		await makeProfile(people[name], { ...place, periods: ["same_day"], ...profile });
	}
	await people.muted.put("/me", { mutedTopics: [NOTICE_KINDS.same_day_post.mutedBy] });
	await people.blocking.put(`/blocks/${owner.id}`);

	const publish = (fields) => makePost(owner, shop, { today: WEDNESDAY, ...fields });
	const post = await publish({ period: "same_day" });
	await Promise.all([publish(), publish({ period: "same_day", status: "draft" })]);
	await server.runTimers();
	for (const status of ["closed", "open"]) await owner.put(`/posts/${post.id}`, { status });
	await server.runTimers();

	for (const [name, [, notices]] of Object.entries(cases))
		assert.equal((await people[name].get("/notices/unread")).count, notices, name);
});

test("posts at one point come newest first and once each, though a nearer one arrives between pages", async () => {
	const { owner, seeker } = await scene();
	const here = freshPlace();
	const publishAt = (shop) => makePost(owner, shop, { today: WEDNESDAY });
	const shop = await makeShop(owner, pointFrom(here, 500));
	const tied = await Promise.all(Array.from({ length: 45 }, () => publishAt(shop)));
	setKoreanTime(`${WEDNESDAY}T16:05`);
	const newest = await publishAt(shop);

	const first = await seeker.get("/posts", here);
	await publishAt(await makeShop(owner, here));
	const rest = await seeker.getAll("/posts", { ...here, cursor: first.nextCursor });
	const idsOf = (posts) => posts.map(({ id }) => id);
	assert.deepEqual(idsOf([...first.items, ...rest]), [newest.id, ...idsOf(tied).sort()]);
});
