export * from "./clauses.js";
export * from "./contract.js";
export * from "./payslip.js";
export * from "./payslipInput.js";
export * from "./periods.js";
