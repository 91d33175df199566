export * from "./figures.js";
export * from "./listing.js";
export * from "./search.js";
