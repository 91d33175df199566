export * from "./candidates.js";
export * from "./insurance.js";
export * from "./market.js";
export * from "./rates.js";
export * from "./rateTable.js";
export { leastBreakMinutes, shiftPay, shiftProblem } from "./shift.js";
export * from "./tax.js";
export { weeklyHolidayPay } from "./weeklyHoliday.js";
