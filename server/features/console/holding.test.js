import assert from "node:assert/strict";
import { test } from "node:test";
import { statusOf } from "../../../tests/support/apiClient.js";
import {
	assertEverywhere,
	assertNowhere,
	decide,
	openCaseOn,
	operator,
	scene,
	told,
} from "../../../tests/support/consoleScene.js";
import { makeProfile, makeResume, makeShop } from "../../../tests/support/fixtures.js";

const SCAM = "유니폼 보증금 5만원 먼저 입금해 주세요";

test("a likely scam is held from everyone, until its owner mends the words", async () => {
	const here = await scene();
	const { owner, seeker, place, publish } = here;
	await makeProfile(seeker, { ...place, periods: ["same_day"] });
	await seeker.post("/saved-searches", place);
	const post = await publish({ description: SCAM, period: "same_day" });
	assert.deepEqual([post.status, post.held], ["open", true]);
	await assertNowhere(here, post);
	const offer = { seekerId: seeker.id, message: "와요" };
	assert.equal(await statusOf(owner, "POST", `/posts/${post.id}/offers`, offer), 409);
	const resumeId = (await makeResume(seeker)).id;
	assert.equal(await statusOf(seeker, "POST", `/posts/${post.id}/applications`, { resumeId }), 409);

	const [hold] = await owner.getAll("/me/holds");
	assert.deepEqual(hold.findings[0], {
		rule: "upfront_money",
		phrase: "보증금 5만원 먼저 입금해 주",
	});
	assert.equal((await owner.getAll("/me/posts", { status: "open" }))[0].held, true);
	assert.ok((await told(operator, "case_opened")).includes("hold"));

	await owner.put(`/posts/${post.id}`, { status: "closed" });
	assert.equal((await owner.put(`/posts/${post.id}`, { status: "open" })).held, true);
	assert.equal(
		(await owner.put(`/posts/${post.id}`, { description: "당일 현금 지급" })).held,
		false,
	);
	await assertEverywhere(here, post);
	assert.equal(await openCaseOn(post), undefined);
});

test("an edit is screened too, and shows applicants and savers nothing of it", async () => {
	const { owner, seeker, publish } = await scene();
	const post = await publish();
	await seeker.put(`/posts/${post.id}/saved`);
	await seeker.post(`/posts/${post.id}/applications`, { resumeId: (await makeResume(seeker)).id });
	await owner.put(`/posts/${post.id}`, { title: "토 킹 바" });
	assert.deepEqual(await seeker.getAll("/me/saved-posts"), []);
	assert.doesNotMatch(JSON.stringify(await seeker.get("/me/applications")), /토 킹 바/);
});

test("pay is judged by the going rate, or lacking one by the minimum wage", async () => {
	const { owner, place, publish } = await scene();
	assert.equal((await publish({ hourlyWage: 32_100 })).held, false);
	assert.equal((await publish({ hourlyWage: 32_101 })).held, true);
	for (let shops = 0; shops < 5; shops++) await publish({}, await makeShop(owner, place));
	assert.equal((await publish({ hourlyWage: 45_000 })).held, false);
	assert.equal((await publish({ hourlyWage: 45_001 })).held, true);
});

test("a released post is not held again for the same words, but is for new ones", async () => {
	const here = await scene();
	const { owner, seeker, place, publish } = here;
	await seeker.post("/saved-searches", place);
	const post = await publish({ description: SCAM });
	await owner.put(`/me/holds/${post.id}/appeal`, { note: "컵 보증금이에요" });
	const id = await openCaseOn(post);
	const { details, actions } = await operator.get(`/console/cases/${id}`);
	assert.deepEqual([details, actions], ["컵 보증금이에요", ["hide", "release", "suspend"]]);

	await decide(id, "release");
	assert.equal(await statusOf(operator, "PUT", `/console/cases/${id}`, { action: "release" }), 409);
	await assertEverywhere(here, post);
	assert.deepEqual(await told(owner), ["held", "released"]);
	assert.equal((await owner.put(`/posts/${post.id}`, { headcount: 2 })).held, false);
	assert.equal((await owner.put(`/posts/${post.id}`, { title: "통장 대여" })).held, true);
});

test("a shop's text holds the shop and its posts", async () => {
	const here = await scene();
	const { owner, seeker, shop, place, publish } = here;
	await seeker.post("/saved-searches", place);
	await owner.put(`/shops/${shop.id}`, { intro: "토킹바예요" });
	const post = await publish();
	await assertNowhere(here, post);
	assert.deepEqual(await seeker.getAll("/eateries", place), []);
	assert.equal(await statusOf(seeker, "GET", `/shops/${shop.id}`), 404);

	await owner.put(`/shops/${shop.id}`, { intro: "와인바예요" });
	await assertEverywhere(here, post);
	const born = await makeShop(owner, { name: "셔츠룸" });
	assert.equal(await statusOf(seeker, "GET", `/shops/${born.id}`), 404);
});
