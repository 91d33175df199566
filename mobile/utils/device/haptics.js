import * as Haptics from "expo-haptics";

const { Success, Error: Failure, Warning } = Haptics.NotificationFeedbackType;
const FEEDBACK = { success: Success, error: Failure, info: Warning };

/** Vibrates to match a toast's tone. A device with no vibration motor rejects, which is ignored. */
export const buzz = (tone) => Haptics.notificationAsync(FEEDBACK[tone]).catch(() => {});
