export * from "./firstShift.js";
export * from "./changes.js";
export * from "./hire.js";
export * from "./schemas.js";
