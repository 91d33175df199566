// Whatever the two sides do, and in whatever order, nobody has two results on one post and no
// finished month's cost changes.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, addMonths, HOUR_MS, koreanDate } from "@local-part-time-job/domain";
import fc from "fast-check";
import { makeResume, makeShop } from "../../../tests/support/fixtures.js";
import { hireScene } from "../../../tests/support/hireScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const FIRST_MONTH = "2027-04";
const today = () => koreanDate(server.clock.now());
const inDays = (days) => addDays(today(), days);
const pick = (list, n) => list[n % list.length];

/** Each move returns a request, which the small number `n` varies. A move may well be refused. */
const MOVES = {
	apply: ({ seeker, post }) => [
		seeker,
		"POST",
		`/posts/${post.id}/applications`,
		{ resumeId: seeker.resumeId },
	],
	offer: ({ owner, seeker, post }) => [
		owner,
		"POST",
		`/posts/${post.id}/offers`,
		{ seekerId: seeker.id, message: "와요" },
	],
	answer: ({ seeker, offer }, n) => [
		seeker,
		"PUT",
		offer,
		{ status: n % 4 ? "accepted" : "declined" },
	],
	decideOnOffer: ({ owner, offer }, n) => [
		owner,
		"PUT",
		offer,
		pick([{ hired: true }, { hired: true }, { hired: false }, { status: "expired" }], n),
	],
	decideOnApplication: ({ owner, application }, n) => [
		owner,
		"PUT",
		application,
		{ status: pick(["hired", "rejected", "reviewed", "submitted"], n) },
	],
	hire: ({ owner, card }) => [owner, "PUT", card, { status: "hired" }],
	withdraw: ({ seeker, application, post }, n) => [
		seeker,
		"PUT",
		n % 2 ? application : `/me/standings/${post.id}`,
		{ status: "withdrawn" },
	],
	cancel: ({ owner, seeker, hire }, n) => [
		pick([owner, seeker], n),
		"PUT",
		hire,
		{ status: "cancelled" },
	],
	end: ({ owner, seeker, hire }, n) => [
		pick([owner, seeker], n),
		"PUT",
		hire,
		{ lastDay: inDays(n % 7) },
	],
	changeTerms: ({ owner, hire }, n) => [
		owner,
		"POST",
		`${hire}/terms`,
		{ from: inDays(n % 3), ...pick([{ hourlyWage: 12_000 + n }, { weekdays: [n % 7] }], n) },
	],
	editPost: ({ owner, post, shops }, n) => [
		owner,
		"PUT",
		`/posts/${post.id}`,
		pick(
			[
				{ hourlyWage: 12_000 + n },
				{ endDate: inDays(40), status: "open" },
				{ shopId: pick(shops, n).id },
				{ startDate: inDays(n % 3), endDate: inDays(20), status: "open" },
				{ startTime: "09:00", endTime: "13:00" },
			],
			n,
		),
	],
	resizeShop: ({ owner, shops }, n) => [
		owner,
		"PUT",
		`/shops/${shops[0].id}`,
		{ fiveOrMoreStaff: n % 2 === 0 },
	],
	deletePost: ({ owner, post }) => [owner, "DELETE", `/posts/${post.id}`],
	deleteSeeker: ({ seeker }) => [seeker, "DELETE", "/me"],
};

const WEIGHTS = { wait: 8, hire: 6, apply: 5, offer: 4, answer: 4, deletePost: 1, deleteSeeker: 1 };

const step = fc.record({
	move: fc.oneof(
		...["wait", ...Object.keys(MOVES)].map((name) => ({
			arbitrary: fc.constant(name),
			weight: WEIGHTS[name] ?? 3,
		})),
	),
	seeker: fc.nat(1),
	post: fc.nat(1),
	n: fc.nat(59),
});

async function makeWorld() {
	const scene = await hireScene(server, `${FIRST_MONTH}-20`, { endDate: "2027-08-31" });
	const short = { period: "short", startDate: "2027-04-26", endDate: "2027-05-06" };
	const seekers = [];
	for (const name of ["민아", "준호"]) {
		const seeker = await scene.seeker(name, {});
		seekers.push({ ...seeker, resumeId: (await makeResume(seeker)).id });
	}
	await scene.apply(seekers[0]);
	const posts = [scene.post, await scene.anotherPost(short)];
	return { ...scene, seekers, posts, shops: [scene.shop, await makeShop(scene.owner)] };
}

const EVERY_STANDING = "submitted,reviewed,hired,ended,rejected,withdrawn,offered,declined,expired";

/** The request of a step, or nothing if the record that it acts on does not exist. */
function requestOf(world, cards, { move, n, ...chosen }) {
	const [seeker, post] = [world.seekers[chosen.seeker], world.posts[chosen.post]];
	const card = cards.find(({ seekerId, postId }) => seekerId === seeker.id && postId === post.id);
	const pathOf = (name) => card?.[name] && `/${name}s/${card[name].id}`;
	const paths = Object.fromEntries(["application", "offer", "hire"].map((x) => [x, pathOf(x)]));
	const request = MOVES[move](
		{ ...world, ...paths, seeker, post, card: world.cardPath(seeker, post) },
		n,
	);
	return request[2]?.startsWith("/") ? request : undefined;
}

async function assertOneResult({ owner }, cards) {
	assert.equal(new Set(cards.map(({ postId, seekerId }) => postId + seekerId)).size, cards.length);
	for (const { standing, application, offer, hire } of cards) {
		assert.equal(standing === "hired", hire?.status === "active");
		const paths = [
			application && `/applications/${application.id}`,
			offer?.status === "accepted" && `/offers/${offer.id}`,
		];
		const records = await Promise.all(paths.filter(Boolean).map((path) => owner.get(path)));
		const results = records.map(({ result, status, hireId }) => [result ?? status, hireId]);
		for (const [result, hireId] of results) {
			assert.deepEqual([result, hireId], results[0]);
			assert.equal(hireId, result === "hired" ? hire.id : null);
			if (hire?.status === "active") assert.equal(result, "hired");
			if (hire?.status === "cancelled") assert.notEqual(result, "hired");
		}
	}
}

/**
 * Records each month's cost when it is first seen finished, and checks that it never changes
 * afterwards.
 */
async function assertPastStands({ owner, shops }, noted) {
	for (let month = FIRST_MONTH; month < today().slice(0, 7); month = addMonths(month, 1)) {
		for (const { id } of shops) {
			const { plannedCost } = await owner.get(`/shops/${id}/hiring-report`, { month });
			assert.equal(plannedCost, (noted[month + id] ??= plannedCost), month);
		}
	}
}

test("no order of dealings gives two results, or changes a finished month", async () => {
	const succeeded = new Set();
	let costedMonths = 0;
	const steps = fc.array(step, { minLength: 40, maxLength: 40 });
	const property = fc.asyncProperty(steps, async (steps) => {
		const [world, noted] = [await makeWorld(), {}];
		const readCards = () => world.owner.getAll("/applicants", { standing: EVERY_STANDING });
		let cards = await readCards();
		for (const next of steps) {
			if (next.move === "wait") server.clock.advance((1 + next.n * 7) * HOUR_MS);
			else {
				const [user, ...request] = requestOf(world, cards, next) ?? [];
				const { status = 400 } = (await user?.send(...request)) ?? {};
				assert.ok(status < 500, `${next.move} answered ${status}`);
				if (status >= 400) continue;
				succeeded.add(next.move);
			}
			cards = await readCards();
			await assertOneResult(world, cards);
			await assertPastStands(world, noted);
		}
		costedMonths += Object.values(noted).filter((cost) => cost > 0).length;
	});
	await fc.assert(property, {
		seed: 20270110,
		numRuns: 12,
		endOnFailure: true,
	});

	assert.deepEqual([...succeeded].sort(), Object.keys(MOVES).sort(), "every move was made");
	assert.ok(costedMonths >= 5, `only ${costedMonths} finished months had a cost`);
});
