export * from "./application.js";
export * from "./fit.js";
export * from "./matching.js";
export * from "./offer.js";
export * from "./profile.js";
export * from "./qualifications.js";
export * from "./resume.js";
export * from "./terms.js";
