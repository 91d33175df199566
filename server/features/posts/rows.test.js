import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointFrom } from "@local-part-time-job/domain";
import { makePost, makeShop } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);
const [owner, seeker] = [await server.signUp("owner"), await server.signUp("seeker")];

/** Guests read these rows too, so a field is added here only once it is known to be public. */
const ROW_FIELDS = [
	"id",
	"shopId",
	"shopName",
	"title",
	"category",
	"specialty",
	"period",
	"startDate",
	"endDate",
	"weekdays",
	"startTime",
	"endTime",
	"hourlyWage",
	"payType",
	"payAmount",
	"paidSameDay",
	"perDeliveryFee",
	"beginnersWelcome",
	"mealsProvided",
	"adultsOnly",
	"minExperienceMonths",
	"vehicle",
	"guestCount",
	"status",
	"lat",
	"lng",
	"shopChecked",
	"createdAt",
	"publishedAt",
];

test("a row carries exactly its post's public fields, as reading the post gives them", async () => {
	const place = { lat: 35.1, lng: 129 };
	const shop = await makeShop(owner, { ...place, name: '따옴표 " 와 \\ 빗금 🍜' });
	const post = await makePost(owner, shop, { specialty: "barista", sharePhone: true });
	const { items } = await seeker.get("/posts", pointFrom(place, 500));
	const { distanceM, ...row } = items[0];
	assert.ok(Math.abs(distanceM - 500) < 1e-6);
	assert.deepEqual(row, Object.fromEntries(ROW_FIELDS.map((field) => [field, post[field]])));
	assert.equal(row.shopName, shop.name);
});
