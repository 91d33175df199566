export * from "./confidential.js";
export * from "./figures.js";
export * from "./form.js";
export * from "./listing.js";
export * from "./regions.js";
export * from "./search.js";
export * from "./terms.js";
export * from "./typed.js";
