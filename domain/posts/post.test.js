import assert from "node:assert/strict";
import { test } from "node:test";
import {
	CATEGORIES,
	check,
	closingTime,
	coveredWeekdays,
	findUnfairWording,
	koreanDate,
	koreanInstant,
	LANGUAGES,
	postFromTemplate,
	postRecord,
	repeatPost,
	roundPayAt,
	shiftTiming,
	TEMPLATES,
	touchesNight,
	tradeCorrections,
} from "../index.js";

const WEDNESDAY = "2027-01-06";
const shift = (startTime, endTime) => ({ startTime, endTime });
const postWith = (fields) =>
	check(postRecord.create, {
		shopId: "00000000-0000-4000-8000-000000000000",
		title: "공고",
		category: "cafe",
		period: "long",
		startDate: WEDNESDAY,
		hourlyWage: 12_000,
		...shift("18:00", "22:00"),
		...fields,
	});

test("a post closes with its shift, its last day, or after 30 days", () => {
	const cases = [
		[{ period: "same_day" }, WEDNESDAY, "22:00"],
		[{ period: "same_day", endTime: "02:00" }, "2027-01-07", "02:00"],
		[{ endDate: "2027-01-10" }, "2027-01-11", "00:00"],
		[{ endDate: "2027-01-10", endTime: "02:00" }, "2027-01-11", "02:00"],
		[{}, "2027-02-05", "16:00"],
	];
	for (const [fields, date, time] of cases)
		assert.deepEqual(
			closingTime(postWith(fields), koreanInstant(WEDNESDAY, "16:00")),
			koreanInstant(date, time),
		);
});

test("dates cover their weekdays, across the end of a week too", () => {
	assert.deepEqual(coveredWeekdays(postWith({ period: "same_day" })), [3]);
	assert.deepEqual(
		coveredWeekdays(postWith({ startDate: "2027-01-09", endDate: "2027-01-11" })),
		[0, 1, 6],
	);
	assert.equal(coveredWeekdays(postWith({})).length, 7);
});

test("tonight's shift is ahead, under way or over, and cover can start now within its hours", () => {
	const timing = (clock, startTime = "18:00") =>
		shiftTiming(
			{ startDate: WEDNESDAY, startTime, endTime: "02:00" },
			koreanInstant(WEDNESDAY, clock).getTime(),
		);
	assert.deepEqual(timing("15:10"), { minutesToStart: 170, hasEnded: false, startNow: null });
	assert.deepEqual(timing("18:09"), { minutesToStart: -9, hasEnded: false, startNow: null });
	assert.deepEqual(timing("19:07"), { minutesToStart: -67, hasEnded: false, startNow: "19:00" });
	assert.deepEqual(timing("00:30"), { minutesToStart: 1050, hasEnded: false, startNow: "00:30" });
	assert.equal(timing("02:00").startNow, null);
	assert.equal(timing("23:00", "00:30").hasEnded, true);
});

test("night is after 22:00 and before 06:00", () => {
	const shifts = [
		shift("06:00", "22:00"),
		shift("18:00", "22:01"),
		shift("05:59", "09:00"),
		shift("21:00", "07:00"),
	];
	assert.deepEqual(shifts.map(touchesNight), [false, true, true, true]);
});

test("a change of category keeps what still applies", () => {
	const chef = postWith({
		category: "kitchen_chef",
		specialty: "sous_chef",
		kitchenSize: 4,
		requiredCertificates: ["korean_cook", "master_cook"],
		preferredCertificates: ["western_cook"],
	});
	assert.deepEqual(tradeCorrections({ ...chef, category: "cook" }), {
		specialty: null,
		kitchenSize: null,
		requiredCertificates: ["korean_cook"],
	});
});

test("every category's templates are valid, fairly worded and publishable at any hour", () => {
	for (const category of CATEGORIES) {
		assert.ok(TEMPLATES[category].length >= 3, category);
		for (const template of TEMPLATES[category])
			for (const language of LANGUAGES)
				for (const time of ["00:00", "12:10", "21:45", "23:59"]) {
					const now = koreanInstant(WEDNESDAY, time);
					const fields = postFromTemplate(template, { language, now });
					assert.equal(fields.hourlyWage, category === "kitchen_chef" ? null : 10_700);
					const post = postWith({ ...fields, ...roundPayAt(fields, {}, 12_000), category });
					assert.ok(closingTime(post, now) > now, `${post.title} at ${time}`);
					assert.equal(post.startDate === koreanDate(now), post.period === "same_day");
					assert.deepEqual(findUnfairWording(`${post.title}\n${post.description}`), []);
				}
	}
});

test("a repeated post gets dates, hours and a wage that can be published", () => {
	const again = (fields, time) =>
		repeatPost(postWith({ startDate: "2026-12-26", ...fields }), {
			now: koreanInstant(WEDNESDAY, time),
		});
	const weekend = again({ period: "short", endDate: "2026-12-27", hourlyWage: 10_320 });
	assert.deepEqual(
		[weekend.startDate, weekend.endDate, weekend.hourlyWage],
		["2027-01-09", "2027-01-10", 10_700],
	);

	const tonight = (time) => {
		const { startDate, startTime, endTime, adultsOnly } = again({ period: "same_day" }, time);
		return [startDate, startTime, endTime, adultsOnly];
	};
	assert.deepEqual(tonight("18:10"), [WEDNESDAY, "18:30", "22:00", false]);
	assert.deepEqual(tonight("21:10"), [WEDNESDAY, "21:30", "01:30", true]);
});

test("wording that chooses by sex, age or looks is found, and ordinary wording is not", () => {
	const cases = {
		"여성분만 지원해 주세요": ["sex"],
		"20대 우대, 용모 단정": ["age", "looks"],
		"35세 이하": ["age"],
		"Women only, good-looking": ["sex", "looks"],
		"설거지(남), 카운터(여) 각 1명": ["sex", "sex"],
		"여성은 채용하지 않습니다": ["sex"],
		"남자분은 안 받아요": ["sex"],
		"임산부 제외": ["sex"],
		"여직원 구해요": ["sex"],
		"50대 이상 지원 불가": ["age"],
		"남자 여자 모집": [],
		"홀 서빙(남/여), 여성·남성 환영": [],
		"여직원 휴게실 있음": [],
		"임산부 배려석 있음, 주차 50대 이상 가능": [],
		"성별·나이·외모 무관": [],
		"만 19세 이상, 테이블 20대": [],
		"여성 손님이 많은 카페": [],
		"We serve over 50 dishes": [],
	};
	for (const [text, grounds] of Object.entries(cases))
		assert.deepEqual(
			findUnfairWording(text).map(({ ground }) => ground),
			grounds,
			text,
		);
});
