export * from "./rates.js";
