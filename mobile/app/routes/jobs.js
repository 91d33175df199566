export const JOB_SCREENS = {};
