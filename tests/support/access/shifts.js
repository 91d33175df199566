import { addDays, formatKorean, HOUR_MS, koreanDate } from "@local-part-time-job/domain";
import { holder, holderAsOwner, signedIn } from "../accessColumns.js";
import { GANGNAM } from "../fixtures.js";

const clockAt = (moment) => formatKorean(moment, "HH:mm");
const asWorker = (body) => ({ as: "seeker", body });

/**
 * The hire's own next shifts are cancelled, so that those added here overlap nothing at any hour.
 */
export async function addToScene({ owner, seeker }, server) {
	const now = server.clock.now().getTime();
	const today = koreanDate(now);
	const { application } = owner.values;
	const { hireId: hire } = await owner.put(`/applications/${application}`, { status: "hired" });
	for (const { id } of await owner.getAll("/me/shifts", { to: addDays(today, 3) }))
		await owner.put(`/shifts/${id}`, { status: "cancelled" });
	const add = async (date, startTime, endTime) =>
		(await owner.post(`/hires/${hire}/shifts`, { date, startTime, endTime })).id;

	const missedShift = await add(addDays(today, 2), "10:00", "12:00");
	await seeker.put(`/shifts/${missedShift}`, { status: "cancelled" });
	return {
		hire,
		missedShift,
		shift: await add(today, clockAt(now), clockAt(now + 2 * HOUR_MS)),
		freeDay: addDays(today, 3),
	};
}

const FREE_HOURS = { date: "{freeDay}", startTime: "10:00", endTime: "12:00" };

export const ROUTES = [
	["GET /me/shifts", signedIn(200)],
	["GET /me/shifts/calendar", signedIn(200)],
	["GET /me/today", signedIn(200)],
	["GET /me/roster", signedIn(200), { query: { from: "{today}" } }],
	["GET /shifts/{shift}", holder(200)],
	["GET /shifts/{shift}", holder(200), { as: "seeker" }],
	["PUT /shifts/{shift}", holder(200), asWorker({ status: "confirmed" })],
	["POST /past-hires/{seeker}/offers", holderAsOwner(201), { body: FREE_HOURS }],
	["POST /hires/{hire}/shifts", holder(201), { body: FREE_HOURS }],
	["GET /shops/{shop}/clock-code", holder(200)],
	["POST /shifts/{shift}/as-planned", holder(422)],
	["POST /shifts/{shift}/clock-in", holder(200), asWorker(GANGNAM)],
	["POST /shifts/{shift}/clock-out", holder(200), asWorker({})],
	[
		"PUT /shifts/{missedShift}/proposal",
		holder(409),
		{ body: { startTime: "10:00", endTime: "11:00" } },
	],
	["POST /shifts/{shift}/proposal/answer", holder(409), { body: { answer: "agreed", at: "none" } }],
	["GET /shifts/{missedShift}/cover", holder(200)],
	["POST /shifts/{missedShift}/cover", holder(201), { body: { message: "대타 구해요" } }],
	["GET /hires/{hire}/ask-back", holder(200), { as: "seeker" }],
	["PUT /hires/{hire}/ask-back", holder(200), asWorker({ allowed: false })],
];
