export * from "./figures.js";
export * from "./form.js";
export * from "./listing.js";
export * from "./search.js";
