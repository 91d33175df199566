import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { after, test } from "node:test";
import { signedText } from "@local-part-time-job/domain";
import { noticeKinds, outcome } from "../../../tests/support/hireScene.js";
import { paperScene, SHOP_ANSWERS, SIGNATURE } from "../../../tests/support/paperScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const AFTERNOONS = { startTime: "13:00", endTime: "18:00", weekdays: [1, 2, 3, 4, 5] };

function sceneOn(date, fields) {
	server.clock.set(`${date}T09:00+09:00`);
	return paperScene(server, { ...AFTERNOONS, ...fields });
}

const koreanOf = ({ clauses }) => clauses.flatMap(({ ko }) => ko.lines).join("\n");

test("a contract states the hire, is signed once, and the shop's answers are remembered", async () => {
	const { owner, worker, hire, offerContract, hireSomeone } = await sceneOn("2027-04-05");
	const without = async () => (await owner.get("/me/papers-due")).withoutContract.length;
	const { body } = await owner.send("POST", `/hires/${hire.id}/contracts`, { ownerName: "박" });
	assert.deepEqual(Object.keys(body.error.fields), ["payday"]);

	const offered = await offerContract();
	assert.equal((await offerContract()).id, offered.id);
	for (const stated of [
		"2027-04-05부터",
		"월·화·수·목·금 13:00 ~ 18:00, 휴게는 근무 중간에 30분 (하루 4시간 30분, 주 22시간 30분)",
		"시급 15,000원",
		"매월 10일",
		"주휴일은 일요일",
		"산재보험, 고용보험, 국민연금, 건강보험",
	])
		assert.ok(koreanOf(offered).includes(stated), stated);
	assert.equal(await without(), 1);

	const path = `/contracts/${offered.id}`;
	assert.equal((await owner.get(path)).openedAt, null);
	assert.ok((await worker.get(path)).openedAt);
	const sign = (user, more) => outcome(user, "PUT", `${path}/signature`, { ...SIGNATURE, ...more });
	assert.equal(await sign(owner), "404 not_found");
	assert.equal(await sign(worker, { receivesInApp: false }), "422 invalid");
	assert.deepEqual(await Promise.all([sign(worker), sign(worker)]), ["200", "200"]);
	assert.equal(await sign(worker, { name: "다른 이름" }), "409 already_signed");
	const signed = await owner.get(path);
	assert.equal(signed.hash, createHash("sha256").update(signedText(signed)).digest("hex"));
	assert.equal(await without(), 0);
	assert.equal((await noticeKinds(owner)).filter((kind) => kind === "contract_signed").length, 1);

	const next = await hireSomeone("준호");
	assert.match(koreanOf(await owner.post(`/hires/${next.hire.id}/contracts`, {})), /박사장/);
});

test("new terms make a new version, and leave the signed one as it was", async () => {
	const { owner, worker, hire, signContract, offerContract } = await sceneOn("2027-04-05");
	const first = await signContract();
	const raise = (hourlyWage) =>
		owner.post(`/hires/${hire.id}/terms`, { from: "2027-05-01", hourlyWage });
	await owner.put(`/hires/${hire.id}`, { lastDay: "2027-12-31" });
	assert.deepEqual(await worker.get(`/contracts/${first.id}`), first);

	const { basis } = await owner.get(`/hires/${hire.id}/contract-draft`);
	await raise(16_000);
	assert.deepEqual(await worker.get(`/contracts/${first.id}`), { ...first, isOutdated: true });
	const stale = { ...SHOP_ANSWERS, basis };
	assert.equal(
		await outcome(owner, "POST", `/hires/${hire.id}/contracts`, stale),
		"409 terms_changed",
	);
	const second = await offerContract();
	assert.equal(second.version, 2);
	assert.match(koreanOf(second), /2027-04-05부터: 시급 15,000원\n2027-05-01부터: 시급 16,000원/);

	await raise(17_000);
	const late = await outcome(worker, "PUT", `/contracts/${second.id}/signature`, SIGNATURE);
	assert.equal(late, "409 contract_withdrawn");
	assert.equal((await owner.get("/me/papers-due")).withoutContract[0].hireId, hire.id);
});

test("someone under 18 needs a guardian's papers, and hours within the limits", async () => {
	async function faultsOf(fields, answers) {
		const { owner, hire } = await sceneOn("2027-04-05", fields);
		const given = { ...SHOP_ANSWERS, isUnder18: true, ...answers };
		const { body } = await owner.send("POST", `/hires/${hire.id}/contracts`, given);
		return body.error ? Object.keys(body.error.fields) : koreanOf(body);
	}
	const papers = { guardianName: "김보호", hasGuardianPapers: true };
	assert.deepEqual(await faultsOf({}), ["guardianName", "hasGuardianPapers"]);
	assert.deepEqual(await faultsOf({ startTime: "08:00" }, papers), ["isUnder18"]);
	assert.deepEqual(await faultsOf({ startTime: "18:00", endTime: "23:00" }, papers), ["hasPermit"]);
	assert.match(await faultsOf({}, papers), /김보호[^]*35시간을 넘지 않는다/);
	assert.match(await faultsOf({ startTime: "09:00" }, papers), /늘리기로 합의한다/);
});

test("a wage that the minimum has overtaken is refused, with both figures", async () => {
	const { owner, hire } = await sceneOn("2026-12-28", { hourlyWage: 10_320 });
	server.clock.set("2027-01-04T09:00+09:00");
	const { status, body } = await owner.send("POST", `/hires/${hire.id}/contracts`, SHOP_ANSWERS);
	assert.deepEqual([status, body.error.code], [422, "wage_below_minimum"]);
	assert.match(body.error.message, /10,320.*10,700/);
});
