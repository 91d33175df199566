import assert from "node:assert/strict";
import { after, test } from "node:test";
import { CATALOGUE, fitRank, WEEKDAYS } from "@local-part-time-job/domain";
import { createRandom } from "../../../bench/support/random.js";
import { hiringScene } from "../../../tests/support/hiringScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);
server.clock.set(server.clock.now());

const random = createRandom(1, "ranking test");
const TRADES = ["cafe", "hall", "cook"];
const [CERTIFICATE, OTHER_CERTIFICATE] = CATALOGUE.cafe.certificates;
const someCertificates = () => [CERTIFICATE, OTHER_CERTIFICATE].filter(() => random.chance(0.4));

const anyProfile = () => ({
	categories: random.some(TRADES, 0.4),
	periods: random.some(["long", "short"], 0.5),
	availableDays: random.some(WEEKDAYS, 0.8),
	certificates: someCertificates(),
	visible: random.chance(0.8),
});

const anyResume = () => ({
	experiences: Array.from({ length: random.int(0, 3) }, () => ({
		shop: "예전 가게",
		role: "직원",
		months: random.int(1, 12),
		category: random.pick([...TRADES, null, undefined]),
	})),
	certifications: random.chance(0.3) ? ["보건증"] : someCertificates(),
});

const REQUIREMENTS = [
	{},
	{ minExperienceMonths: 6 },
	{ requiredCertificates: [CERTIFICATE], preferredCertificates: [OTHER_CERTIFICATE] },
	{ minExperienceMonths: 0, healthCertificateRequired: true },
];

const exactScore = ({ scoreParts }) =>
	scoreParts ? Object.values(scoreParts).reduce((sum, part) => sum + part) : -1;

test("the orders by fit and by score equal a plain sort of the whole cards", async () => {
	const { owner, post, ...scene } = await hiringScene(server);
	for (let made = 1; made <= 20; made++) {
		const profile = random.chance(0.9) ? anyProfile() : null;
		await scene.apply(await scene.seeker("지원자", profile, made * 600), anyResume());
	}
	const offered = await scene.seeker("제안받은 사람", { ...anyProfile(), visible: true });
	await offered.put(`/offers/${(await scene.offer(offered)).id}`, { status: "accepted" });
	const list = (sort) => owner.getAll("/applicants", { postId: post.id, sort, limit: 7 });
	const ids = (cards) => cards.map(({ id }) => id);

	for (const requirements of REQUIREMENTS) {
		await owner.put(`/posts/${post.id}`, requirements);
		// Sorting is stable, so each order keeps the one before it among its ties.
		const byScore = (await list("time")).sort((a, b) => exactScore(b) - exactScore(a));
		const byFit = byScore.toSorted((a, b) => fitRank(b.fit) - fitRank(a.fit));
		assert.deepEqual(ids(await list("score")), ids(byScore));
		assert.deepEqual(ids(await list("fit")), ids(byFit));
		assert.equal(byFit.length, 21);
		assert.notDeepEqual(ids(byFit), ids(byScore));
	}
});
