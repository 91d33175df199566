import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { makeChat } from "../../../tests/support/chat.js";
import { makeListing } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);
beforeEach(() => server.clock.set("2027-03-10T12:00:00+09:00"));

const INTERVIEW = { kind: "interview", date: "2027-03-11", time: "15:00", place: "가게 뒷문" };

async function startChat() {
	const [owner, seeker] = [await server.signUp("owner"), await server.signUp("seeker")];
	const chat = await makeChat(owner, seeker, {}, { today: "2027-03-10" });
	return { ...chat, room: `/threads/${chat.thread.id}` };
}

const answer = (user, { id }, status) => user.send("PUT", `/appointments/${id}`, { status });
const remindersOf = async (user) =>
	(await user.getAll("/notices")).filter(({ kind }) => kind === "appointment_soon");

async function runTimersAt(time) {
	server.clock.set(`2027-03-11T${time}:00+09:00`);
	await server.runTimers();
}

test("an appointment is proposed, changed and accepted, and reminds both once, for the last time agreed", async () => {
	const { owner, seeker, room } = await startChat();
	const first = await owner.post(`${room}/appointments`, INTERVIEW);
	assert.equal((await answer(owner, first, "accepted")).body.error.code, "answer_not_yours");
	await Promise.all([answer(seeker, first, "accepted"), answer(seeker, first, "accepted")]);

	const later = { ...INTERVIEW, time: "17:00" };
	const unseen = await seeker.send("POST", `${room}/appointments`, later);
	assert.equal(unseen.body.error.code, "appointment_stands");
	const second = await seeker.post(`${room}/appointments`, { ...later, replacesId: first.id });
	assert.equal((await answer(owner, first, "cancelled")).body.error.code, "appointment_over");
	assert.deepEqual(await owner.getAll("/me/appointments"), []);
	const agreed = (await answer(owner, second, "accepted")).body;
	assert.deepEqual((await seeker.get(room)).appointment, agreed);
	assert.deepEqual(
		(await seeker.getAll("/me/appointments")).map(({ startsAt }) => startsAt),
		["2027-03-11T08:00:00.000Z"],
	);
	assert.deepEqual(
		(await seeker.get(`${room}/messages`)).items.map(({ appointment }) => appointment.status),
		["proposed", "accepted", "proposed", "accepted"],
	);

	await runTimersAt("14:01");
	assert.deepEqual(await remindersOf(owner), []);
	await runTimersAt("16:01");
	await runTimersAt("16:02");
	for (const user of [owner, seeker])
		assert.deepEqual(
			(await remindersOf(user)).map(({ data }) => data.appointmentId),
			[second.id],
		);
	await runTimersAt("17:00");
	assert.equal((await answer(owner, second, "cancelled")).body.error.code, "appointment_over");
});

test("of two racing proposals one stands, and a past time or the wrong kind names its field", async () => {
	const { owner, seeker, room } = await startChat();
	const propose = (user, fields) =>
		user.send("POST", `${room}/appointments`, { ...INTERVIEW, ...fields });
	for (const [field, fields] of [
		["time", { date: "2027-03-10", time: "11:59" }],
		["date", { date: "2072-03-11" }],
		["kind", { kind: "viewing" }],
	])
		assert.deepEqual(Object.keys((await propose(owner, fields)).body.error.fields), [field]);
	const answers = await Promise.all([propose(owner), propose(seeker)]);
	assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
});

test("nobody is reminded after a cancellation or a block", async () => {
	for (const callOff of [
		({ owner }, appointment) => answer(owner, appointment, "cancelled"),
		({ owner, seeker }) => seeker.put(`/blocks/${owner.id}`),
	]) {
		server.clock.set("2027-03-10T12:00:00+09:00");
		const chat = await startChat();
		const appointment = await chat.owner.post(`${chat.room}/appointments`, INTERVIEW);
		assert.equal((await answer(chat.seeker, appointment, "accepted")).status, 200);
		await callOff(chat, appointment);
		await runTimersAt("14:01");
		assert.deepEqual(await remindersOf(chat.owner), []);
		assert.deepEqual(await chat.seeker.getAll("/me/appointments"), []);
	}
});

test("a viewing names neither a confidential seller nor the address", async () => {
	const seller = await server.signUp("owner", { displayName: "숨은사장" });
	const buyer = await server.signUp("seeker");
	const listing = await makeListing(seller, {
		confidential: true,
		addressText: "서울 강남구 비밀로 7",
	});
	const { id } = await buyer.post("/threads", { contextType: "premises", contextId: listing.id });
	const viewing = await seller.post(`/threads/${id}/appointments`, {
		kind: "viewing",
		date: "2027-03-11",
		time: "15:00",
	});
	const seen = [await answer(buyer, viewing, "accepted").then(({ body }) => body)];
	await runTimersAt("14:01");
	assert.equal((await remindersOf(buyer)).length, 1);
	for (const path of ["/threads", `/threads/${id}/messages`, "/me/appointments", "/notices"])
		seen.push(await buyer.get(path));
	assert.doesNotMatch(JSON.stringify(seen), new RegExp(`${seller.id}|숨은사장|비밀로`));
});
