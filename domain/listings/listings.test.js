import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	buyerFigures,
	check,
	convertTypedArea,
	isWithinThreshold,
	listingAsTyped,
	listingFilterForm,
	listingForm,
	parseWon,
	premisesFigures,
	readArea,
	readFloors,
	readProfit,
	regionOfAddress,
	secretsIn,
	spellWon,
	tryCheck,
	unusualFigures,
} from "../index.js";

const lease = (deposit, monthlyRent, keyMoney = 0) =>
	premisesFigures({
		dealType: "lease_transfer",
		price: deposit + keyMoney,
		deposit,
		monthlyRent,
		areaM2: 33.06,
	});

test("broker's fee: lognplus.com's 2025 guide to commercial brokerage fees", () => {
	assert.equal(lease(20e6, 2e6).brokerFeeBase, 220e6);
	assert.equal(lease(20e6, 2e6, 50e6).brokerFeeCap, 1_980_000);
});

test("broker's fee: the golden tests of github.com/riemann-stack/toolify", () => {
	assert.equal(lease(30e6, 2e6).brokerFeeCap, 2_070_000);
	assert.equal(lease(5e6, 350_000).brokerFeeBase, 29_500_000);
	assert.equal(lease(10e6, 400_000).brokerFeeBase, 50e6);
	assert.deepEqual(premisesFigures({ dealType: "sale", price: 500e6, areaM2: 100 }), {
		keyMoney: null,
		convertedDeposit: null,
		keyMoneyWithholding: null,
		brokerFeeBase: 500e6,
		brokerFeeCap: 4_500_000,
		pyeong: 30.3,
	});
});

test("converted deposit: lawtextbook.co.kr, then github.com/0gam24/calculatorhost", () => {
	for (const [deposit, rent, converted, isWithin] of [
		[50e6, 2e6, 250e6, true],
		[100e6, 8e6, 900e6, true],
		[200e6, 8e6, 1e9, false],
	]) {
		assert.equal(lease(deposit, rent).convertedDeposit, converted);
		assert.equal(isWithinThreshold(converted, "seoul"), isWithin);
	}
});

test("tax on key money: github.com/0gam24/calculatorhost", () => {
	assert.equal(lease(10e6, 1e6, 100e6).keyMoneyWithholding, 8_800_000);
});

test("day one includes the first month, and payback leaves out the deposit", () => {
	const figures = buyerFigures({
		dealType: "lease_transfer",
		price: 80e6,
		deposit: 30e6,
		monthlyRent: 2e6,
		maintenanceFee: 1e5,
		monthlyProfit: 4e6,
		areaM2: 4000 / 121,
	});
	assert.deepEqual(
		[figures.cashOnDayOne, figures.paybackMonths, figures.rentPerPyeong],
		[82_100_000, 13, 200_000],
	);
});

test("parseWon reads what people write, and nothing ambiguous", () => {
	const inManwon = {
		"3,000": 30e6,
		"1억 2천": 120e6,
		"1.15억": 115e6,
		삼천만원: 30e6,
		"2천5백": 25e6,
		"350만 5천": 3_505_000,
		"₩3000": 3000,
		"３０００원": 3000,
	};
	for (const [typed, won] of Object.entries(inManwon))
		assert.equal(parseWon(typed, 10_000), won, typed);
	for (const typed of [
		"",
		"원",
		"-5",
		"10 700",
		"1,23",
		"1억 20000",
		"1.5억 2천",
		"1억만",
		"일이",
		"0.5",
	])
		assert.equal(parseWon(typed), null, typed);
});

test("parseWon reads back whatever spellWon writes, in any unit", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 0, max: 1e12 }),
			fc.constantFrom(1, 10_000),
			(won, unit) => parseWon(spellWon(won), unit) === won,
		),
		{ seed: 6, numRuns: 2000 },
	);
});

test("the editor's values become a listing, and come back unchanged", () => {
	const typed = {
		...listingAsTyped(),
		title: "카페",
		addressText: "서울",
		lat: 37.5,
		lng: 127,
		deposit: "3,000",
		keyMoney: "1억 2천",
		monthlyRent: "1,234,500원",
		areaM2: "15",
		areaUnit: "pyeong",
		floor: "지하 1층",
	};
	const listing = check(listingForm, typed);
	assert.deepEqual([listing.price, listing.areaM2, listing.floor], [150e6, 49.59, -1]);
	assert.deepEqual(check(listingForm, listingAsTyped(listing)), listing);
	assert.equal(check(listingForm, { ...typed, floor: "지상 2층" }).floor, 2);
	const faultyFields = (changes) =>
		Object.keys(tryCheck(listingForm, { ...typed, ...changes }).error.problems);
	for (const keyMoney of ["많이", "", "9999억 9천"])
		assert.deepEqual(faultyFields({ keyMoney }), ["keyMoney"]);
	assert.deepEqual(faultyFields({ deposit: "0", noKeyMoney: true }), ["deposit"]);
});

test("a filter in pyeong takes in every area that is shown as its bound", () => {
	const { minArea, maxArea } = check(listingFilterForm, {
		areaUnit: "pyeong",
		minArea: "10",
		maxArea: "10",
	});
	assert.deepEqual(
		[32.8, 33, 33.2, 33.3].map((areaM2) => areaM2 >= minArea && areaM2 <= maxArea),
		[false, true, true, false],
	);
});

test("an address gives its region only where its name settles it", () => {
	for (const [address, region] of Object.entries({
		"서울특별시 강남구 테헤란로 1": "seoul",
		"부산 기장군 기장읍": "overcrowded",
		"대구 중구 동성로 1": "metropolitan",
		"경기도 광주시 경안동": "metropolitan",
		"경상북도 경주시 황남동": "elsewhere",
		"경기도 평택시 중앙로 1": "elsewhere",
		"전남 순천시 중앙로 1": "elsewhere",
		"전남광주통합특별시 순천시 중앙로 1": "elsewhere",
		"전남광주통합특별시 담양군 담양읍": "elsewhere",
		"전남광주통합특별시 동구 충장로 1": null,
		"대구 달성군 화원읍": null,
		"경기 수원시 팔달구": null,
		"광주 동구 충장로 1": null,
		"서울대입구역 앞": null,
	}))
		assert.equal(regionOfAddress(address), region, address);
});

test("a secret is found without its spacing, branch or city", () => {
	const secrets = ["달빛카페 역삼점", "서울 강남구 테헤란로 12, 1층", "해님식당", "!", null];
	assert.deepEqual(secretsIn("테헤란로12 달빛 카페 넘겨요", secrets), secrets.slice(0, 2));
	for (const [text, secret] of [
		["달빛카페 양도", "달빛카페(역삼점)"],
		["달빛카페 양도", "달빛카페 (역삼점)"],
		["치킨거리 양도", "치킨거리 1호점"],
		["역삼동 823-21 1층 코너", "서울 강남구 역삼동 823-21"],
	])
		assert.deepEqual(secretsIn(text, [secret]), [secret]);
	assert.deepEqual(secretsIn("역삼동 1층 코너", ["서울 강남구 역삼동 823-21"]), []);
});

test("floors are read as people write them, and an ambiguous range is not guessed", () => {
	for (const [typed, floors] of Object.entries({
		"1~2층": [1, 2],
		"1층 ～ 3층": [1, 3],
		"1-2F": [1, 2],
		"1,2층": [1, 2],
		"B1~2": [-1, 2],
		"지하 1층~1층": [-1, 1],
		"지하1층~지상2층": [-1, 2],
		"B1~B2": [-2, -1],
		"-1": [-1, null],
	}))
		assert.deepEqual(Object.values(readFloors(typed)), floors, typed);
	for (const typed of ["지하 1~2층", "1, 3층", "1 2", "옥상"])
		assert.equal(readFloors(typed), null, typed);
});

test("a loss is read with a minus or the word for it", () => {
	assert.deepEqual(["-200", "적자 200", "200만원 적자", "200", "0", "-"].map(readProfit), [
		-2e6,
		-2e6,
		-2e6,
		2e6,
		0,
		null,
	]);
});

test("changing the unit never changes the area", () => {
	assert.equal(convertTypedArea("51.24", "m2", "pyeong"), "15.5");
	fc.assert(
		fc.property(fc.integer({ min: 10, max: 1e6 }), (hundredths) => {
			const areaM2 = hundredths / 100;
			const inPyeong = convertTypedArea(areaM2, "m2", "pyeong");
			return (
				readArea(inPyeong, "pyeong") === areaM2 &&
				Number(convertTypedArea(inPyeong, "pyeong", "m2")) === areaM2
			);
		}),
		{ seed: 6, numRuns: 500 },
	);
});

test("an unusual figure is named until the listing has been saved with it", () => {
	const usual = {
		dealType: "lease_transfer",
		price: 30e6,
		deposit: 30e6,
		monthlyRent: 2e6,
		areaM2: 50,
	};
	const slipped = { ...usual, price: 300e9, areaM2: 15 };
	assert.deepEqual(unusualFigures(usual), []);
	assert.deepEqual(unusualFigures(slipped, usual), ["keyMoney", "areaM2"]);
	assert.deepEqual(unusualFigures(slipped, slipped), []);
});
