// A closed page cannot run, so the browser defines no task.
export const startPolling = async () => {};
