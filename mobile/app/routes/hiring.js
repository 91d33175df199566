export const HIRING_SCREENS = {};
