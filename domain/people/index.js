export * from "./matching.js";
export * from "./profile.js";
