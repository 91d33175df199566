import { addDays, formatKorean, HOUR_MS, koreanDate, pointFrom } from "@local-part-time-job/domain";
import { hiredScene } from "../../tests/support/shiftScene";
import {
	agree,
	makeResume,
	openApp,
	pickDateTime,
	see,
	signUp,
	tap,
	type,
	waitFor,
} from "./support/app";
import { device } from "./support/device";

const inDays = (days) => addDays(koreanDate(Date.now()), days);

/** A hire whose first shift starts in half an hour, whatever the time of day. */
async function startingSoon(fields) {
	const start = Date.now() + HOUR_MS / 2;
	const [startTime, endTime] = [start, start + 4 * HOUR_MS].map((at) => formatKorean(at, "HH:mm"));
	const scene = await hiredScene(
		{ signUp },
		{ startDate: koreanDate(start), startTime, endTime, ...fields },
	);
	const [shift] = await scene.shifts();
	return { ...scene, shift, read: () => scene.owner.get(`/shifts/${shift.id}`) };
}

test("a rider who refuses location confirms, says late, clocks in by code and counts deliveries", async () => {
	const rider = { category: "delivery", perDeliveryFee: 1000 };
	const { owner, worker, shop, read } = await startingSoon(rider);
	device.locationAllowed = false;
	await openApp({ as: worker, path: "applications" });
	await tap("I'll be there");
	await tap("I'm late");
	await tap("20 min");
	await see("20 min late");

	await tap("Clock in");
	await see(/position is not available/);
	const { code } = await owner.get(`/shops/${shop.id}/clock-code`);
	await type("Shop's code", code.slice(1));
	await tap("Clock in");
	await see("Enter the 6 digits.");
	await type("Shop's code", code);
	await tap("Clock in");
	await tap("Clock out");
	await type("Deliveries made", "7");
	await tap("Clock out");
	await see("Done");
	expect(await read()).toMatchObject({ status: "done", deliveries: 7 });
});

test("someone too far away is offered the code, and the shop's QR link clocks in", async () => {
	const { owner, worker, shop, shift, place, read } = await startingSoon();
	await worker.put(`/shifts/${shift.id}`, { status: "confirmed" });
	await openApp({ as: worker, at: pointFrom(place, 900), path: `shifts/${shift.id}` });
	await tap("Clock in");
	await see(/over 200 m from the shop/);

	const { code } = await owner.get(`/shops/${shop.id}/clock-code`);
	await openApp({ as: worker, path: `clock/${shop.id}/${code}` });
	await see("Shop's code");
	await tap("Clock in");
	await see("Working");
	expect((await read()).history.at(-1)).toMatchObject({ kind: "clocked_in", method: "code" });
});

test("the owner moves a shift, is told what cancelling may cost, and adds another", async () => {
	const { owner, shop, hire, shifts } = await hiredScene({ signUp }, { startDate: inDays(2) });
	await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
	const [{ id }] = await shifts();
	await openApp({ as: owner, path: `shifts/${id}` });
	await tap("Move the shift");
	await pickDateTime("Start time", "22:00");
	await tap("Save");
	await tap("History");
	await see("Moved");
	await tap("Cancel the shift");
	await see(/shutdown pay of about ₩36,750/);
	await agree();
	await see("Put the shift back");

	await openApp({ as: owner, path: `hires/${hire.id}` });
	await tap("Add a shift");
	await pickDateTime("Date", inDays(3));
	await tap("Save");
	await see("This person already has a shift at that time.");
	await pickDateTime("Date", inDays(2));
	await tap("Save");
	await waitFor(async () => expect(await shifts({ to: inDays(2) })).toHaveLength(2));
});

test("applying and accepting both warn of a shift already held", async () => {
	const { worker, ...scene } = await hiredScene(
		{ signUp },
		{ startDate: inDays(2), endDate: inDays(2) },
	);
	const other = await scene.anotherPost({ title: "Late bar", startTime: "23:00" });
	await makeResume(worker);
	await openApp({ as: worker, path: `apply/${other.id}` });
	await see(/This clashes with your shift:.*테스트 카페/);

	await scene.offer(worker, other);
	await openApp({ as: worker, path: "applications?list=offers" });
	await see("Late bar");
	await tap("Accept");
	await see(/This clashes with your shift/);
});

test("a clash is found with a shift that is more than a hundred shifts away", async () => {
	const { worker, anotherPost } = await hiredScene({ signUp });
	const day = inDays(120);
	const post = await anotherPost({ period: "short", startDate: day, endDate: day });
	await makeResume(worker);
	await openApp({ as: worker, path: `apply/${post.id}` });
	await see(/This clashes with your shift/);
});
