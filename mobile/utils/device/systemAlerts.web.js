// Notifee has no browser half. Declining every alert makes the app show it as a toast.
export const allowAlerts = async () => false;

export const showAlert = async () => false;

export const scheduleAlerts = async () => false;

export const dismissAlerts = async () => false;

export const onAlertTapped = () => () => {};
