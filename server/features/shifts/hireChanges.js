export { followHire as default } from "./planning.js";
