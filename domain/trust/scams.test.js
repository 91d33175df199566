import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	CHAT_LINES,
	HONEST,
	SCAMS,
	SECOND_SET,
	UNSEEN_SET,
	VARIED_SET,
} from "../../tests/support/adverts/index.js";
import { TEMPLATES } from "../index.js";
import { findScamSigns, scamSignsOfPay, scamSignsOfPost } from "./scams.js";

const isHeld = (text) => findScamSigns(text).length > 0;

test("the labelled scams are held, and the honest adverts are not", () => {
	assert.deepEqual(
		SCAMS.filter((text) => !isHeld(text)),
		[],
	);
	assert.deepEqual(HONEST.filter(isHeld), []);
});

test("the second set's scams are held and its honest posts are not, with their pay taken into account", () => {
	const isPostHeld = (post) =>
		[...scamSignsOfPost(post), ...scamSignsOfPay(post.hourlyWage, 10_700)].length > 0;
	assert.deepEqual(
		SECOND_SET.scams.filter((post) => !isPostHeld(post)),
		[],
	);
	assert.deepEqual(SECOND_SET.honest.filter(isPostHeld), []);
});

test("scams in euphemisms are held, and honest uses of the same words are not", () => {
	assert.deepEqual(
		VARIED_SET.scams.filter((text) => !isHeld(text)),
		[],
	);
	assert.deepEqual(VARIED_SET.honest.filter(isHeld), []);
});

test("the error rates on the unseen set are those in the docs", () => {
	assert.equal(UNSEEN_SET.scams.filter(isHeld).length, 35);
	assert.deepEqual(UNSEEN_SET.honest.filter(isHeld), []);
});

test("ordinary chat gets no caution", () => {
	assert.deepEqual(CHAT_LINES.filter(isHeld), []);
});

test("words that are harmless apart are a sign together, and each is named", () => {
	assert.deepEqual(findScamSigns("손님 말벗이 되어 주세요"), [
		{ rule: "hostess_work", phrase: "말벗" },
		{ rule: "hostess_work", phrase: "손님" },
	]);
	assert.deepEqual(findScamSigns("손님이 적어요. 사장님 말벗도 해요"), []);
});

test("a threat or a protest is not a denial", () => {
	for (const text of ["선입금 하지 않으면 취소돼요", "선입금 사기 아닙니다"])
		assert.ok(isHeld(text), text);
});

test("honest words that run together into a term are not held", () => {
	const honest = [
		"급여는 우선 입금해 드려요",
		"손님이 먼저 결제하시면 음료를 내요",
		"금요일 밤 알바 구해요",
		"주문 전달 책임자",
		"세부 업무는 카톡으로 안내해요",
		"주 5일 300만원, 문의는 카톡",
		"단체 손님 예약금을 미리 받고 자리를 잡아 드려요",
		"교육비는 미리 받고 시작하실 수 있어요",
		"마감 후 현금을 가게 계좌로 입금해요",
		"일당은 현금으로 받아 가시거나 계좌로 입금해 드려요",
		"급여 명세와 돈 봉투는 퇴근할 때 드려요",
		"일당 20만원 출장 뷔페, 집합 장소는 카톡으로 안내",
		"월 300만원 벌 수 있는 주방 직원, 문의는 카톡",
		"월급 받을 본인 계좌로 들어온 돈은 명세서와 같아요",
		"We need your bank account number for wages",
		"We pay a housing deposit for staff",
		"Collect cash from customers at the till",
	];
	assert.deepEqual(honest.filter(isHeld), []);
});

test("no template of the post editor is held", () => {
	const templates = Object.values(TEMPLATES).flat();
	assert.ok(templates.length > 0);
	assert.deepEqual(templates.map((template) => JSON.stringify(template)).filter(isHeld), []);
});

test("a sign names its rule, and the words as they were typed", () => {
	assert.deepEqual(findScamSigns("홀 서빙", "먼저 선.입.금 5만원. 고수익은 Te1egram으로"), [
		{ rule: "upfront_money", phrase: "선.입.금" },
		{ rule: "messenger_lure", phrase: "고수익" },
		{ rule: "messenger_lure", phrase: "Te1egram" },
	]);
});

test("no padding between its letters hides a term", () => {
	const padding = fc.array(fc.constantFrom(..." .·*_/-\n\u200b\u3164ㅡ★😀"), { maxLength: 3 });
	const terms = fc.constantFrom("토킹바", "선입금", "통장대여", "현금수거", "moneymule");
	const property = fc.property(terms, fc.infiniteStream(padding), (term, pads) =>
		isHeld([...term].map((letter) => letter + pads.next().value.join("")).join("")),
	);
	fc.assert(property, { seed: 18 });
});

test("loose jamo, other alphabets and other widths read as the letters that they look like", () => {
	for (const text of [
		"ㅌㅗ킹ㅂㅏ",
		"ㅅㅓㄴ입금",
		"고수익 tеlеgrаm",
		"ＯＴＰ",
		"토킹바".normalize("NFD"),
	])
		assert.ok(isHeld(text), text);
});

test("any text can be read, and each phrase is a part of it", () => {
	const pieces = fc.array(
		fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("선입금", "요.", "ㅂㅏ")),
	);
	const property = fc.property(pieces, (parts) => {
		const text = parts.join("").normalize("NFC");
		return findScamSigns(text).every(({ phrase }) => text.includes(phrase));
	});
	fc.assert(property, { seed: 18 });
});

test("pay is a sign only above three times the usual wage", () => {
	assert.deepEqual(scamSignsOfPay(36_000, 12_000), []);
	assert.deepEqual(scamSignsOfPay(36_001, 12_000), [{ rule: "high_pay", phrase: "36001" }]);
});
