export * from "./catalogue.js";
export * from "./venues.js";
export * from "./tradeFields.js";
