import { formatKorean, HOUR_MS } from "@local-part-time-job/domain";
import { paperScene } from "../../tests/support/paperScene";
import { workedScene } from "../../tests/support/reputationScene";
import { sharePage } from "../utils/device/printPage";
import { openApp, quitAfterStoring, see, signUp, tap, type, waitFor } from "./support/app";
import { setOnline } from "./support/device";

jest.mock("../utils/device/printPage", () => ({ printPage: jest.fn(), sharePage: jest.fn() }));

test("a contract asks for what is missing, keeps a refused form, and is signed by the worker", async () => {
	const { owner, worker, hire } = await paperScene(
		{ signUp },
		{ startTime: "13:00", endTime: "18:00" },
	);
	await openApp({ as: owner, path: `hires/${hire.id}` });
	await tap("Write a contract");
	await type("Employer's name", "Jin Park");
	await tap("The worker is under 18");
	await tap("Sign and send");
	await see("Enter the day of the month.");
	await see(/family certificate must be kept/);
	await type("Payday (day of the month)", "２５");
	await type("Guardian's name", "Sora Kim");
	await tap(/I hold the guardian's consent/);
	await tap("Sign and send");
	await see("Waiting for a signature");

	await openApp({ as: worker, path: "applications" });
	await tap("A contract to sign");
	await see(/Sora Kim/);
	await openApp({ as: worker, path: `hires/${hire.id}` });
	await tap("Read and sign");
	await see(/on day 25 of the next/);
	await type("Full legal name", "Mina <Kim>");
	await tap("Sign");
	await see("Agree to delivery in the app to sign.");
	await tap(/Deliver my contract/);
	await tap("Sign");
	await see("Signed");

	await openApp({ as: worker, path: "delete-account" });
	await tap("Download as PDF");
	await waitFor(() => expect(sharePage).toHaveBeenCalled());
	expect(sharePage.mock.calls[0][0]).toContain("Mina &lt;Kim&gt;");
});

test("a payslip takes an allowance, is corrected, outlives the shop and opens with no signal", async () => {
	const [startTime, endTime] = [0, HOUR_MS].map((ms) => formatKorean(Date.now() + ms, "HH:mm"));
	const scene = await paperScene({ signUp }, { period: "same_day", startTime, endTime });
	const { owner, worker, place } = scene;
	const [shift] = await scene.shifts();
	await worker.post(`/shifts/${shift.id}/clock-in`, place);
	await worker.post(`/shifts/${shift.id}/clock-out`, {});
	const first = await scene.issue(shift.date, shift.date);

	await openApp({ as: owner, path: `payslips/${first.id}` });
	await tap("Correct the payslip");
	await tap("Add an allowance");
	await type("What it is for", "Taxi");
	await type("Amount", "2만");
	await tap("Issue");
	await tap("Mark as paid");
	await see("Take back the paid mark");
	const [second] = await worker.getAll("/me/payslips");
	expect(second).toMatchObject({ replaces: first.id, gross: first.gross + 20_000 });

	await owner.delete(`/shops/${scene.shop.id}`);
	await openApp({ as: owner, path: "dashboard" });
	await tap("Report");
	await see("Actual labour cost so far");

	await openApp({ as: worker, path: "earnings" });
	await see("Allowances on payslips");
	await quitAfterStoring("Taxi");
	setOnline(false);
	await openApp({ path: `payslips/${second.id}` });
	await see("Taxi");
});

test("the dashboard leads to a payslip whose hours have since been corrected", async () => {
	const { owner, worker, staff, hire } = await workedScene({ signUp });
	const { id, date } = staff[0].shift;
	await owner.post(`/hires/${hire.id}/payslips`, { from: date, to: date, payDate: date });
	const { worked } = await owner.get(`/shifts/${id}`);
	for (const side of [worker, owner])
		await side.put(`/shifts/${id}/proposal`, { ...worked, breakMinutes: 0 });
	await openApp({ as: owner, path: "dashboard" });
	await tap(/^Correct the payslip/);
	await see(
		"The hours on record have changed since, and give other pay. The owner should correct this payslip.",
	);
});
