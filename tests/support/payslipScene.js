// A server and a three-day job, for the tests of payslips.
import { after } from "node:test";
import { paperScene } from "./paperScene.js";
import { startTestServer } from "./testServer.js";

export const server = await startTestServer();
after(server.close);

/** 18 hours a week: 90,000 a day, and 54,000 of weekly holiday pay. */
const THREE_DAYS = { startTime: "10:00", endTime: "16:30", weekdays: [1, 2, 3] };
export const april = (day) => `2027-04-${day}`;
export const APRIL = { month: "2027-04" };
export const setDay = (date, time = "09:30") => server.clock.set(`${date}T${time}+09:00`);

export function sceneOn(date, fields) {
	setDay(date);
	return paperScene(server, { ...THREE_DAYS, ...fields });
}
