export { Fragment as default } from "react";

/** Phones take the screens behind the front one out of view by themselves. */
export const STACK_OPTIONS = {};
