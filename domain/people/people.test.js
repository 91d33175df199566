import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	CATEGORIES,
	CERTIFICATES,
	fieldsChecked,
	fitChecklist,
	fitRank,
	LICENCES,
	PERIODS,
	RADII_KM,
	scoreMatch,
	SPECIALTIES,
	VEHICLES,
	WEEKDAYS,
} from "../index.js";

const TODAY = "2027-01-06";
const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });
const one = (items) => fc.constantFrom(...items);
const some = (items) => fc.subarray(items, { minLength: 1 });
const months = fc.nat(48);
const metres = fc.nat(12_000);

const qualifications = {
	healthCertificateExpiresOn: one([null, "2027-01-05", TODAY, "2028-01-01"]),
	licences: fc.subarray(LICENCES),
	vehicles: fc.subarray(VEHICLES),
};
const profiles = fc.record({
	...qualifications,
	categories: some(CATEGORIES),
	periods: some(PERIODS),
	availableDays: fc.subarray(WEEKDAYS),
	radiusKm: one(RADII_KM),
	specialties: fc.subarray(SPECIALTIES),
	experienceMonths: fc.dictionary(one(CATEGORIES), months),
	certificates: fc.subarray(CERTIFICATES),
});
const resumes = fc.record({
	...qualifications,
	experiences: fc.array(fc.record({ months, category: fc.option(one(CATEGORIES)) })),
	certifications: fc.subarray(CERTIFICATES),
});
const posts = fc.record({
	category: one(CATEGORIES),
	period: one(PERIODS),
	weekdays: some(WEEKDAYS),
	specialty: fc.option(one(SPECIALTIES)),
	minExperienceMonths: fc.oneof(fc.constant(0), months),
	requiredCertificates: fc.subarray(CERTIFICATES),
	preferredCertificates: fc.subarray(CERTIFICATES),
	healthCertificateRequired: fc.boolean(),
	licence: fc.option(one(LICENCES)),
	vehicle: fc.option(one(VEHICLES)),
	adultsOnly: fc.boolean(),
});

test("a match 1 km away in a 3 km radius earns 40, 25, two thirds of 20, and 15", () => {
	const post = { category: "cafe", period: "long", weekdays: [0, 6] };
	const profile = { categories: ["cafe"], periods: ["long"], availableDays: [6], radiusKm: 3 };
	assert.equal(scoreMatch(post, profile, 1000).score.toFixed(2), "93.33");
	assert.equal(scoreMatch(post, { ...profile, availableDays: [1] }, 3000).score, 65);
});

test("a score lies in 0 to 100, is the sum of its parts, and never rises with distance", () =>
	holds(posts, profiles, metres, metres, (post, profile, near, further) => {
		const { score, parts } = scoreMatch(post, profile, near);
		assert.ok(score >= 0 && score <= 100);
		assert.ok(Math.abs(Object.values(parts).reduce((sum, part) => sum + part) - score) < 1e-9);
		assert.ok(scoreMatch(post, profile, near + further).score <= score);
	}));

test("someone who has said nothing is unknown on everything, and listed once a requirement", () =>
	holds(posts, (post) => {
		const checklist = fitChecklist(post, {}, TODAY);
		assert.ok(checklist.every(({ state }) => state === "unknown"));
		assert.equal(new Set(checklist.map((item) => item.kind + item.value)).size, checklist.length);
	}));

test("what a profile or a resume meets alone is still met with both", () =>
	holds(posts, profiles, resumes, (post, profile, resume) => {
		const together = fitChecklist(post, { profile, resume }, TODAY);
		for (const alone of [{ profile }, { resume }]) {
			fitChecklist(post, alone, TODAY).forEach(({ state }, index) => {
				if (state === "met") assert.equal(together[index].state, "met");
			});
		}
	}));

test("the fields that a post is said to check give its whole checklist", () =>
	holds(posts, profiles, resumes, (post, profile, resume) => {
		const only = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));
		const fields = fieldsChecked(post);
		const pared = { profile: only(profile, fields.profile), resume: only(resume, fields.resume) };
		if (!fields.monthsWorked)
			pared.resume.experiences = resume.experiences
				.filter(({ category }) => category)
				.map(({ category }) => ({ category }));
		assert.deepEqual(
			fitChecklist(post, pared, TODAY),
			fitChecklist(post, { profile, resume }, TODAY),
		);
	}));

test("a profile made for the post meets it all, and nobody ranks above it", () =>
	holds(posts, profiles, (post, other) => {
		const profile = {
			categories: [post.category],
			specialties: [post.specialty],
			availableDays: post.weekdays,
			experienceMonths: { [post.category]: post.minExperienceMonths },
			certificates: CERTIFICATES,
			healthCertificateExpiresOn: TODAY,
			licences: [post.licence],
			vehicles: [post.vehicle],
		};
		const ideal = fitChecklist(post, { profile, confirmsAdult: true }, TODAY);
		assert.ok(ideal.every(({ state }) => state === "met"));
		assert.ok(fitRank(fitChecklist(post, { profile: other }, TODAY)) <= fitRank(ideal));
	}));

test("a resume fails a requirement only if it gives enough detail to tell", () => {
	const post = {
		category: "delivery",
		weekdays: [1],
		minExperienceMonths: 12,
		requiredCertificates: [],
		preferredCertificates: [],
		healthCertificateRequired: true,
		licence: "moped",
	};
	const stateOf = (kind, resume, changes) =>
		fitChecklist({ ...post, ...changes }, { resume }, TODAY).find((item) => item.kind === kind)
			.state;

	assert.equal(stateOf("experience", { experiences: [{ months: 14 }] }), "unknown");
	assert.equal(stateOf("experience", { experiences: [{ months: 11 }] }), "missing");
	assert.equal(stateOf("category", { experiences: [{ months: 14, category: "cafe" }] }), "missing");
	assert.equal(stateOf("health", { healthCertificateExpiresOn: "2027-01-05" }), "missing");
	for (const name of ["보건증", "Health certificate", "건강진단 결과서"])
		assert.equal(stateOf("health", { certifications: [name] }), "met");
	assert.equal(stateOf("health", { certifications: ["보건증 발급 예정"] }), "unknown");
	const undated = { certifications: ["보건증"] };
	assert.equal(
		stateOf("health", { ...undated, healthCertificateExpiresOn: "2027-01-05" }),
		"missing",
	);
	assert.equal(stateOf("certificate", undated, { requiredCertificates: ["baker"] }), "unknown");
	assert.ok(fieldsChecked(post).resume.includes("certifications"));
	assert.equal(stateOf("licence", { licences: ["car"] }), "met");
	assert.equal(stateOf("licence", { licences: ["car"] }, { licence: "motorcycle" }), "missing");
});
