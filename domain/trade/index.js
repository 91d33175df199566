export * from "./catalogue.js";
export * from "./venues.js";
export * from "./tradeFields.js";
export * from "./templates/index.js";
export * from "./wording.js";
export * from "./labels.js";
export * from "./certificateNames.js";
