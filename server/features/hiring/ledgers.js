// This file writes the two spreadsheets that an accountant asks for: the wage ledger and the hours
// worked.
import {
	daysOfMonth,
	isDisputed,
	koreanDate,
	OWNER_PREMIUMS,
	stageOf,
	sumOf,
	termsOn,
	workedOf,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { isEmployedIn, readBooks, selectHires } from "../payslips/books.js";
import { staffNumberOf } from "../payslips/drafting.js";
import { toCsv } from "./csv.js";

const columns = (names) =>
	Object.fromEntries(Object.entries(names).map(([key, [ko, en]]) => [key, { ko, en }]));

const PERSON = {
	shopName: ["가게", "Shop"],
	workerName: ["성명", "Name"],
	staffNumber: ["사원번호", "Staff number"],
};

const LEDGER = columns({
	...PERSON,
	hiredOn: ["고용일", "Hired on"],
	duties: ["업무", "Duties"],
	hourlyWage: ["시급", "Hourly wage"],
	payAmount: ["일급·월급", "Daily or monthly pay"],
	firstDay: ["시작일", "From"],
	lastDay: ["종료일", "To"],
	payDate: ["지급일", "Pay date"],
	daysWorked: ["근로일수", "Days worked"],
	minutes: ["근로시간(분)", "Minutes worked"],
	overtimeMinutes: ["연장(분)", "Overtime minutes"],
	nightMinutes: ["야간(분)", "Night minutes"],
	holidayMinutes: ["휴일(분)", "Holiday minutes"],
	base: ["기본급", "Base pay"],
	weeklyHoliday: ["주휴수당", "Weekly holiday pay"],
	overtime: ["연장수당", "Overtime premium"],
	night: ["야간수당", "Night premium"],
	holiday: ["휴일수당", "Holiday premium"],
	publicHoliday: ["유급 공휴일수당", "Paid public holidays"],
	shutdown: ["휴업수당", "Cancelled shifts"],
	deliveries: ["배달 수당", "Delivery fees"],
	agreedPay: ["약정 급여 조정", "Adjustment to agreed pay"],
	taxed: ["기타 수당(과세)", "Allowances, taxed"],
	taxFree: ["기타 수당(비과세)", "Allowances, tax-free"],
	allowanceNames: ["기타 수당 내역", "Allowances"],
	gross: ["지급 합계", "Gross"],
	pension: ["국민연금", "Pension"],
	health: ["건강보험", "Health"],
	longTermCare: ["장기요양보험", "Long-term care"],
	employment: ["고용보험", "Employment"],
	incomeTax: ["소득세", "Income tax"],
	localTax: ["지방소득세", "Local tax"],
	deducted: ["공제 합계", "Deducted"],
	net: ["실지급액", "Net"],
	ownerShare: ["사업주 보험료", "Employer's premiums"],
	paidOn: ["지급 표시일", "Marked paid on"],
});

const MINUTES = ["minutes", "overtimeMinutes", "nightMinutes", "holidayMinutes"];

function ledgerRow({ heading, figures, paidAt, ...payslip }) {
	const { lines, allowances, days, deductions, ownerPremiums } = figures;
	const allowed = (isFree) =>
		sumOf(
			allowances.filter(({ taxFree }) => taxFree === isFree),
			"amount",
		);
	return {
		...{ ...payslip, ...heading, ...figures, ...deductions },
		...Object.fromEntries(lines.map(({ item, amount }) => [item, amount])),
		...Object.fromEntries(MINUTES.map((field) => [field, sumOf(days, field)])),
		daysWorked: days.filter(({ minutes }) => minutes > 0).length,
		taxed: allowed(false),
		taxFree: allowed(true),
		allowanceNames: allowances.map(({ name, amount }) => `${name} ${amount}`).join(", "),
		ownerShare: OWNER_PREMIUMS.reduce((total, item) => total + ownerPremiums[item], 0),
		paidOn: paidAt && koreanDate(paidAt),
	};
}

/**
 * Writes the wage ledger (임금대장). It has a row for each payslip whose period ends in the month,
 * unless the payslip has been replaced.
 */
export async function wageLedger(ctx, ownerId, { month, shopId }, language) {
	const { from, to } = daysOfMonth(month);
	const payslips = await ctx.db
		.selectFrom("payslips")
		.selectAll()
		.where(
			sql`owner_id = ${ownerId} and replaced_by is null and last_day between ${from} and ${to}`,
		)
		.$if(Boolean(shopId), (all) => all.where("shopId", "=", shopId))
		.orderBy(sql`shop_id, heading ->> 'workerName', hire_id, first_day`)
		.execute();
	return toCsv(payslips.map(ledgerRow), LEDGER, language);
}

const HOURS = columns({
	...PERSON,
	date: ["날짜", "Date"],
	startTime: ["시작", "Start"],
	endTime: ["종료", "End"],
	breakMinutes: ["휴게(분)", "Break minutes"],
	minutes: ["근로시간(분)", "Minutes worked"],
	deliveries: ["배달 건수", "Deliveries"],
	note: ["비고", "Note"],
});

const NOTES = columns({
	unclocked: ["출퇴근 기록 없음", "Not clocked"],
	unfinished: ["퇴근 기록 없음", "No clock-out"],
	disputed: ["시간 합의 전", "In dispute"],
	total: ["합계", "Total"],
});

/**
 * Writes each worker's shifts, followed by that worker's total. A shift whose hours are unknown or
 * disputed has a note that says so.
 */
export async function workHours(ctx, ownerId, { month, shopId }, language) {
	const range = daysOfMonth(month);
	const hires = await selectHires(ctx)
		.where("ownerId", "=", ownerId)
		.where(isEmployedIn(range))
		.orderBy(sql`shop_id, worker_name, id`)
		.execute();
	function rowsOf({ hire, shifts, workerName }) {
		const person = { workerName, staffNumber: staffNumberOf(hire) };
		const rows = shifts.flatMap((shift) => {
			const { date } = shift;
			const terms = termsOn(hire, date);
			if (date < range.from || date > range.to || (shopId && terms.shopId !== shopId)) return [];
			const note =
				NOTES[isDisputed(shift) ? "disputed" : stageOf(shift, ctx.clock.now())]?.[language];
			const worked = workedOf(shift);
			return worked || note
				? { ...person, shopName: terms.shopName, date, minutes: 0, ...worked, note }
				: [];
		});
		const total = { ...person, minutes: sumOf(rows, "minutes"), note: NOTES.total[language] };
		return rows.length > 0 ? [...rows, total] : [];
	}
	return toCsv((await readBooks(ctx, hires, range, rowsOf)).flat(), HOURS, language);
}
