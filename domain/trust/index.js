export * from "./cases.js";
export * from "./scams.js";
