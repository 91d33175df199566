// Notifee does not run in browsers. Reporting that no alert was shown makes the app use a toast.
export const allowAlerts = async () => false;

export const showAlert = async () => false;

export const scheduleAlerts = async () => false;

export const dismissAlerts = async () => false;

export const onAlertTapped = () => () => {};
