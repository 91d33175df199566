export * from "./post.js";
export * from "./schedule.js";
export * from "./keywords.js";
export * from "./search.js";
export * from "./prefill.js";
export * from "./pay.js";
