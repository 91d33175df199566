export { Fragment as default } from "react";

/** Phones hide the screens behind the front one by themselves, so the stack needs no options. */
export const STACK_OPTIONS = {};
