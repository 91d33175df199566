export * from "./confidential.js";
export * from "./figures.js";
export * from "./form.js";
export * from "./listing.js";
export * from "./regions.js";
export * from "./search.js";
