// A server with 900 posts and 2,500 seekers, whose searches are compared with brute force.
import { after } from "node:test";
import { DAY_PARTS, pointFrom, RADII_KM } from "@local-part-time-job/domain";
import fc from "fast-check";
import { insertRows } from "../../bench/support/load.js";
import { createRandom } from "../../bench/support/random.js";
import { postRow, profileRow, shopRow, userRow } from "../../bench/support/records.js";
import { GANGNAM } from "./fixtures.js";
import { startTestServer } from "./testServer.js";

const server = await startTestServer();
after(server.close);
export const { ctx } = server;
export const seeker = await server.signUp("seeker");
export const owner = await server.signUp("owner");
export const now = server.clock.now();
server.clock.set(now);

export const random = createRandom(1, "search test");
export const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
/** Crowded at the centre and thin at the edge, so that searches end in every ring. */
const somewhere = () => pointFrom(GANGNAM, 12_000 * random.next() ** 3, random.int(0, 359));

export const [blockedOwner, blockingOwner, ...otherOwners] = many(8, () =>
	userRow(random, "owner"),
);
const owners = [blockedOwner, blockingOwner, ...otherOwners];
/** The first are common and the last rare, so that both ways of finding a word are taken. */
export const WORDS = [
	"주말",
	"홀 서빙",
	"Latte",
	"CAFÉ",
	"ＢＡＲ",
	"100%",
	"a_b",
	"c\\d",
	"it's",
	"한식".normalize("NFD"),
	"ЩИ",
	"🍜",
	"별",
];
const someWords = () => WORDS.filter((_, rank) => random.chance(0.6 ** (rank / 1.5 + 1))).join(" ");
export const shops = many(250, () => ({
	...shopRow(random, random.pick(owners).id, somewhere()),
	name: `가게 ${someWords()}`,
}));
shops.forEach((shop, index) => (shop.businessCheckedAt = index % 2 ? now : null));
export const posts = many(900, () => ({
	...postRow(random, random.pick(shops)),
	title: `구해요 ${someWords()}`,
	description: someWords().replaceAll(" ", "\n"),
	startTime: random.pick([
		"00:00",
		"04:59",
		"10:59",
		"16:59",
		"21:59",
		...Object.values(DAY_PARTS),
	]),
	hourlyWage: random.pick([10_700, 11_999, 12_000, 12_500, 14_000, 29_999, 30_000, 45_000]),
	status: random.weighted({ open: 0.9, draft: 0.05, closed: 0.05 }),
	paidSameDay: random.chance(0.5),
	createdAt: new Date(random.int(0, 2)),
	closesAt: new Date(now.getTime() + (random.chance(0.05) ? 0 : 1)),
}));
const seekers = many(2500, () => userRow(random, "seeker"));
export const profiles = [...seekers, owner].map(({ id }) => ({
	...profileRow(random, id, somewhere()),
	visible: random.chance(0.9),
}));
export const blockedSeekers = seekers.slice(0, 300);
const block = (blocker, blocked) => ({
	blockerId: blocker.id,
	blockedId: blocked.id,
	createdAt: now,
});

await insertRows(ctx, "users", [...owners, ...seekers]);
await insertRows(ctx, "shops", shops);
await insertRows(ctx, "posts", posts);
await insertRows(ctx, "talentProfiles", profiles);
await insertRows(ctx, "blocks", [
	block(seeker, blockedOwner),
	block(blockingOwner, seeker),
	...blockedSeekers.map((other, index) => (index % 2 ? block(owner, other) : block(other, owner))),
]);
export const ids = (rows) => rows.map((row) => row.id);

export const anyArea = fc
	.tuple(
		fc.integer({ min: 0, max: 22 }),
		fc.integer({ min: 0, max: 359 }),
		fc.constantFrom(...RADII_KM),
	)
	.map(([step, bearing, radiusKm]) => ({ ...pointFrom(GANGNAM, step ** 3, bearing), radiusKm }));
