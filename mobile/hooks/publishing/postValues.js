// The post editor's values as they are typed, and what follows from them.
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
import i18n from "../../src/locales/i18n";

/** The weekdays that can be worked between the dates in the form. */
export const possibleWeekdays = (values) =>
	isRealDate(values.startDate) && !(values.endDate && values.endDate < values.startDate)
		? coveredWeekdays(values)
		: WEEKDAYS;

/**
 * If no possible weekday is ticked, the weekdays follow from the dates. Only the pay field that is
 * showing is used.
 */
function asMeant(values) {
	const ticked = possibleWeekdays(values).filter((day) => values.weekdays?.includes(day));
	const hiddenPay = isPaidHourly(values) ? "payAmount" : "hourlyWage";
	return { ...values, weekdays: ticked.length > 0 ? ticked : null, [hiddenPay]: null };
}

/** The API lets a short post run without an end, but a seeker needs to know how short it is. */
function askForEnd({ period, endDate }, context) {
	if (period !== "short" || endDate) return;
	const [ko, en] = ["ko", "en"].map((lng) => i18n.t("publishing.editor.endNeeded", { lng }));
	context.addIssue(problem(ko, en, "endDate"));
}

export const editorSchema = z.preprocess(asMeant, postRecord.create.superRefine(askForEnd));

export const typedWon = (amount) => (amount ? groupDigits(amount) : "");

export const asTyped = (values) => ({
	...values,
	hourlyWage: typedWon(values.hourlyWage),
	payAmount: typedWon(values.payAmount),
});

/** The clean schedule with its `payType`, or undefined while it is half typed. */
function scheduleOf(values) {
	return tryCheck(planSchema, { ...asMeant(values), hourlyWage: 1, payAmount: null }).value;
}

/** What the form's pay field would hold at an hourly `wage`, if the schedule is far enough along. */
export function amountAt(values, shop, wage) {
	if (isPaidHourly(values)) return wage;
	const schedule = scheduleOf(values);
	return schedule && quoteAt(schedule, shop, wage);
}

/** The values with their pay as numbers, or null: `hourlyWage` is worked out if it is not typed. */
export function liveValues(values, shop) {
	const amount = parseWon(values[payFieldOf(values)] ?? "") || null;
	if (isPaidHourly(values)) return { ...asMeant(values), hourlyWage: amount };
	const schedule = amount && scheduleOf(values);
	const pay = schedule && settledPay({ ...schedule, payAmount: amount }, shop);
	return { ...asMeant(values), payAmount: amount, ...pay };
}
