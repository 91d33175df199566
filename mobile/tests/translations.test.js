import fs from "node:fs";
import path from "node:path";
import * as domain from "@local-part-time-job/domain";
import en from "../src/locales/en";
import ko from "../src/locales/ko";

/** The keys that the app computes from each of the domain's lists, with "*" for the value. */
const TEXTS_BY_LIST = {
	APPLICANT_ORDERS: ["people.applicants.order.*"],
	AREA_UNITS: ["listings.unit.*"],
	BUILDING_USES: ["listings.use.*"],
	BUYER_CHECKS: ["listings.check.*", "listings.checkHint.*"],
	CATEGORIES: ["trade.category.*"],
	CERTIFICATES: ["trade.certificate.*"],
	CONSENTS: ["account.consent.*"],
	CONSENT_VERSIONS: ["privacy.consents.purposes.*"],
	COST_GROUPS: ["hiring.group.*"],
	COVER_GROUPS: ["shifts.cover.*"],
	CUISINES: ["trade.cuisine.*"],
	DAY_PARTS: ["posts.dayPart.*"],
	DEAL_TYPES: ["listings.deal.*", "listings.price.*"],
	FITTINGS: ["listings.fitting.*"],
	HIRE_STATUSES: ["hires.status.*"],
	LANDLORD_CONSENTS: ["listings.consent.*"],
	LANGUAGES: ["settings.languages.*"],
	LEASE_REGIONS: ["listings.region.*"],
	LICENCES: ["trade.licence.*"],
	LISTING_STATUSES: ["listings.status.*"],
	NOTICE_TOPICS: ["settings.topics.*.label", "settings.topics.*.hint"],
	OWNER_PREMIUMS: ["hiring.item.*", "hiring.why.*", "papers.item.*"],
	PAY_METHODS: ["papers.answer.*"],
	PAY_TYPES: ["hires.change.pay.*", "posts.per.*", "posts.payType.*", "publishing.editor.pay.*"],
	PERIODS: ["posts.filter.period.*", "trade.period.*"],
	POST_STATUSES: ["publishing.status.*"],
	PRAISE: ["reputation.tags.*"],
	REPORT_REASONS: ["safety.report.reasons.*"],
	REPORT_TARGETS: ["moderation.target.*", "safety.report.title.*"],
	ROLES: ["account.setup.*", "chat.empty.*.hint", "chat.empty.*.action"],
	SCORE_WEIGHTS: ["people.score.*"],
	SHIFT_STATUSES: ["shifts.stage.*"],
	SHOP_CATEGORIES: ["trade.venue.*"],
	SHOP_TAGS: ["reputation.tags.*"],
	SKILLS: ["trade.skill.*"],
	SPECIALTIES: ["trade.specialty.*"],
	STANDINGS: ["people.status.*"],
	TRADE_FIELDS: ["posts.field.*"],
	VEHICLES: ["trade.vehicle.*"],
};

/** The app reads each of these groups of texts as one object, and never names its members. */
const READ_WHOLE = ["chat.quick.${partIn(thread)}", "settings.${route.name.toLowerCase()}"];

/** These computed keys name a group of texts and not a single one. */
const GROUPS = [...READ_WHOLE, "trade.${name}"];

/** These are shaped like keys, but are a file's name and an example in a comment. */
const NOT_KEYS = ["shifts.ics", "notices.kind.KIND"];

const flatten = (tree, prefix = "") =>
	Object.entries(tree).flatMap(([key, value]) =>
		typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);

const [korean, english] = [ko, en].map((tree) => new Map(flatten(tree)));

const readSources = (...folders) =>
	folders.flatMap((folder) => {
		const root = path.join(__dirname, "..", folder);
		return fs
			.readdirSync(root, { recursive: true })
			.filter((file) => /(?<!\.test)\.jsx?$/.test(file))
			.map((file) => fs.readFileSync(path.join(root, file), "utf8"));
	});

const sources = readSources("app", "components", "hooks", "services", "utils");

test("both languages have the same texts, with the same blanks to fill", () => {
	const blanksByKey = (texts) =>
		Object.fromEntries(
			[...texts].map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
		);
	expect(blanksByKey(english)).toEqual(blanksByKey(korean));
	expect([...korean, ...english].filter(([, text]) => text.trim() === "")).toEqual([]);
});

const NAMESPACE = `(?:${Object.keys(ko).join("|")})`;
const BLANK = /\$\{[^{}]*\}/;

function findInCode(pattern) {
	const found = sources.flatMap((source) => [...source.matchAll(new RegExp(pattern, "g"))]);
	return [...new Set(found.map((match) => match[1]))].filter((name) => !NOT_KEYS.includes(name));
}

const spelt = findInCode(`"(${NAMESPACE}\\.[\\w.]+)"`);
const computed = findInCode(`\`(${NAMESPACE}\\.(?:[\\w.]|${BLANK.source})+)\``);

/**
 * The keys that a name in the code can stand for. Each `${…}` may be any one word. A key may add a
 * plural or context suffix, and a name that is spelt out may be the prefix of a group of texts.
 */
function keysFor(name) {
	const parts = name.split(BLANK);
	const fixed = parts.map((part) => part.replaceAll(".", "\\.")).join("[^.]+");
	const isGroup = parts.length === 1 || GROUPS.includes(name);
	const pattern = new RegExp(`^${fixed}(_\\w+)?${isGroup ? "(\\..+)?" : ""}$`);
	return [...korean.keys()].filter((key) => pattern.test(key));
}

test("every key that the code names or computes has a text", () => {
	expect(Math.min(spelt.length, computed.length)).toBeGreaterThan(100);
	expect([...spelt, ...computed].filter((name) => keysFor(name).length === 0)).toEqual([]);

	const called = findInCode(/\bt\(\s*"([^"]+)"/);
	expect(called.filter((key) => !korean.has(key) && !korean.has(`${key}_other`))).toEqual([]);
});

test("every value in the domain's lists has the texts that are computed from it", () => {
	const wanted = Object.entries(TEXTS_BY_LIST).flatMap(([name, keys]) => {
		const values = Array.isArray(domain[name]) ? domain[name] : Object.keys(domain[name]);
		return keys.flatMap((key) => values.map((value) => key.replace("*", value)));
	});
	expect(wanted.filter((key) => !korean.has(key))).toEqual([]);
});

test("every text is used", () => {
	const used = new Set([...spelt, ...computed].flatMap(keysFor));
	expect([...korean.keys()].filter((key) => !used.has(key))).toEqual([]);
});

// A `${…}` in a key matches any word, so the test above cannot notice an unused text that sits
// beside computed ones. This test catches those.
test("every part of a computed key is a word that the product's code knows", () => {
	const code = [...sources, ...readSources("src", "../domain", "../server")].join("\n");
	const words = new Set(code.match(/[A-Za-z0-9]+/g));
	const isKnown = (key) => key.split(/[._-]/).every((part) => words.has(part));
	const keys = computed.filter((name) => !READ_WHOLE.includes(name)).flatMap(keysFor);
	expect(
		[...new Set(keys)].filter((key) => !isKnown(key) && !isKnown(key.replace(/Hint$/, ""))),
	).toEqual([]);
});

test("no text uses a word that the law bars a job-information service from", () => {
	expect([...korean].filter(([, text]) => /취업\s*(상담|추천|지원)/.test(text))).toEqual([]);
});
