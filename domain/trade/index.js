export * from "./catalogue.js";
export * from "./venues.js";
