import assert from "node:assert/strict";
import { test } from "node:test";
import { fitChecklist, recogniseCertificate } from "../index.js";

test("a certificate is recognised as people write it, but not one that is still being studied for", () => {
	const cases = {
		barista_private: ["바리스타 2급", "커피바리스타１급", "SCA Barista Skills"],
		korean_cook: [
			"한식 조리 기능사",
			"한식조리사 자격증",
			"조리기능사(한식)",
			"Craftsman Cook, Korean food",
		],
		cooking_industrial_engineer: ["한식조리산업기사"],
		cook_licence: ["조리사 면허증", "Cook's licence"],
		baker: ["제빵사 자격증", "Craftsman Baker"],
		master_confectioner: ["제과 기능장"],
		null: [
			"한식조리기능사 필기 합격",
			"바리스타 2급 준비 중",
			"운전면허",
			"TOEIC 900",
			"Korean level 4",
		],
	};
	for (const [id, spellings] of Object.entries(cases))
		for (const typed of spellings) assert.equal(String(recogniseCertificate(typed)), id, typed);
});

test("the checklist counts a certificate in the seeker's own words", () => {
	const post = {
		category: "cafe",
		weekdays: [1],
		requiredCertificates: ["barista_private"],
		preferredCertificates: [],
	};
	const resume = { experiences: [], certifications: ["바리스타 2급"] };
	const item = fitChecklist(post, { resume }, "2027-01-06").find(
		({ kind }) => kind === "certificate",
	);
	assert.equal(item.state, "met");
});
