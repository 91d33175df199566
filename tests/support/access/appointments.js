import { addDays } from "@local-part-time-job/domain";
import { holder, parties, signedIn } from "../accessColumns.js";

const interview = { kind: "interview", date: "{tomorrow}", time: "15:00" };

export async function addToScene({ seeker }) {
	const tomorrow = addDays(seeker.values.today, 1);
	const path = `/threads/${seeker.values.thread}/appointments`;
	return { tomorrow, appointment: (await seeker.post(path, { ...interview, date: tomorrow })).id };
}

export const ROUTES = [
	["PUT /appointments/{appointment}", holder(200), { body: { status: "accepted" } }],
	["GET /me/appointments", signedIn(200)],
	[
		"POST /threads/{thread}/appointments",
		parties(201, 403),
		{ body: { ...interview, replacesId: "{appointment}" } },
	],
];
