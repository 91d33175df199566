// These helpers convert between the post editor's values as typed and what the owner means by them.
import {
	coveredWeekdays,
	groupDigits,
	isPaidHourly,
	isRealDate,
	parseWon,
	payFieldOf,
	planSchema,
	postRecord,
	problem,
	quoteAt,
	settledPay,
	tryCheck,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import { z } from "zod";
import { t } from "../../src/locales/i18n";

/** The weekdays that can be worked between the dates in the form. */
export const possibleWeekdays = (values) =>
	isRealDate(values.startDate) && !(values.endDate && values.endDate < values.startDate)
		? coveredWeekdays(values)
		: WEEKDAYS;

/**
 * Drops the ticked weekdays that fall outside the dates, and the pay field that is hidden. If no
 * weekday is left, they become null, which means every day between the dates.
 */
function asMeant(values) {
	const ticked = possibleWeekdays(values).filter((day) => values.weekdays?.includes(day));
	const hiddenPay = isPaidHourly(values) ? "payAmount" : "hourlyWage";
	return { ...values, weekdays: ticked.length > 0 ? ticked : null, [hiddenPay]: null };
}

/** The API lets a short post run without an end, but a seeker needs to know how short it is. */
function askForEnd({ period, endDate }, context) {
	if (period !== "short" || endDate) return;
	const [ko, en] = ["ko", "en"].map((lng) => t("publishing.editor.endNeeded", { lng }));
	context.addIssue(problem(ko, en, "endDate"));
}

export const editorSchema = z.preprocess(asMeant, postRecord.create.superRefine(askForEnd));

export const typedWon = (amount) => (amount ? groupDigits(amount) : "");

export const asTyped = (values) => ({
	...values,
	hourlyWage: typedWon(values.hourlyWage),
	payAmount: typedWon(values.payAmount),
});

/** Returns the parsed schedule with its `payType`, or undefined while it is incomplete. */
function scheduleOf(values) {
	return tryCheck(planSchema, { ...asMeant(values), hourlyWage: 1, payAmount: null }).value;
}

/**
 * Converts an hourly `wage` into the form's pay type. A daily or monthly amount is undefined until
 * the schedule is complete.
 */
export function amountAt(values, shop, wage) {
	if (isPaidHourly(values)) return wage;
	const schedule = scheduleOf(values);
	return schedule && quoteAt(schedule, shop, wage);
}

/**
 * Returns the values with the pay parsed into numbers, or null where it is blank. For daily or
 * monthly pay, `hourlyWage` is worked out from the amount.
 */
export function liveValues(values, shop) {
	const amount = parseWon(values[payFieldOf(values)] ?? "") || null;
	if (isPaidHourly(values)) return { ...asMeant(values), hourlyWage: amount };
	const schedule = amount && scheduleOf(values);
	const pay = schedule && settledPay({ ...schedule, payAmount: amount }, shop);
	return { ...asMeant(values), payAmount: amount, ...pay };
}
