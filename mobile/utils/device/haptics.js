import * as Haptics from "expo-haptics";

const { Success, Error: Failure, Warning } = Haptics.NotificationFeedbackType;
const FEEDBACK = { success: Success, error: Failure, info: Warning };

/** A device with no vibration motor rejects the call, which can be ignored. */
export const buzz = (tone) => Haptics.notificationAsync(FEEDBACK[tone]).catch(() => {});
