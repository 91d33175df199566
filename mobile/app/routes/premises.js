export const PREMISES_SCREENS = {};
