import { formatKorean, HOUR_MS, koreanDate } from "@local-part-time-job/domain";
import { anyOwner, holder, signedIn } from "../accessColumns.js";
import { GANGNAM } from "../fixtures.js";
import { SHOP_ANSWERS, SIGNATURE } from "../paperScene.js";

const asWorker = (body) => ({ as: "seeker", body });

/**
 * The hire's own shift today is cancelled and another is worked at once, so that the scene can be
 * built at any hour.
 */
export async function addToScene({ owner, seeker }, server) {
	const now = server.clock.now().getTime();
	const today = koreanDate(now);
	const { application } = owner.values;
	const { hireId: hire } = await owner.put(`/applications/${application}`, { status: "hired" });
	for (const { id } of await owner.getAll("/me/shifts", { to: koreanDate(now + HOUR_MS) }))
		await owner.put(`/shifts/${id}`, { status: "cancelled" });
	const [startTime, endTime] = [now, now + HOUR_MS].map((moment) => formatKorean(moment, "HH:mm"));
	const shift = await owner.post(`/hires/${hire}/shifts`, { date: today, startTime, endTime });
	await seeker.post(`/shifts/${shift.id}/clock-in`, GANGNAM);
	await seeker.post(`/shifts/${shift.id}/clock-out`, {});
	const allowances = [{ name: "식대", amount: 1_000_000 }];
	const day = { from: today, to: today, payDate: today, allowances };
	return {
		hire,
		contract: (await owner.post(`/hires/${hire}/contracts`, SHOP_ANSWERS)).id,
		payslip: (await owner.post(`/hires/${hire}/payslips`, day)).id,
	};
}

const inMonth = { query: { month: "{month}" } };
const TODAY = { from: "{today}", to: "{today}", payDate: "{today}" };

export const ROUTES = [
	["GET /hires/{hire}/contract-draft", holder(200)],
	["POST /hires/{hire}/contracts", holder(201), { body: SHOP_ANSWERS }],
	["GET /me/contracts", signedIn(200)],
	["GET /contracts/{contract}", holder(200)],
	["GET /contracts/{contract}", holder(200), { as: "seeker" }],
	["PUT /contracts/{contract}/signature", holder(200), asWorker(SIGNATURE)],
	["GET /hires/{hire}/payslip-draft", holder(200)],
	["POST /hires/{hire}/payslips", holder(409), { body: TODAY }],
	["POST /payslips", holder(409), { body: { items: [{ hireId: "{hire}", ...TODAY }] } }],
	["GET /me/payslips", signedIn(200)],
	["GET /payslips/{payslip}", holder(200)],
	["GET /payslips/{payslip}", holder(200), { as: "seeker" }],
	["PUT /payslips/{payslip}", holder(200), { body: { paid: true } }],
	["GET /me/payroll", signedIn(200), inMonth],
	["GET /me/earnings", signedIn(200), inMonth],
	["GET /me/papers-due", signedIn(200)],
	["GET /me/work-records", signedIn(200)],
	["GET /me/cost-report", anyOwner(200), inMonth],
	["GET /me/wage-ledger.csv", anyOwner(200), inMonth],
	["GET /me/work-hours.csv", anyOwner(200), inMonth],
];
