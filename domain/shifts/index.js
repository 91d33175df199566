export * from "./minors.js";
export * from "./pay.js";
export * from "./plan.js";
export * from "./schemas.js";
export * from "./shift.js";
export * from "./worked.js";
