import * as Haptics from "expo-haptics";

const { Success, Error: Failure, Warning } = Haptics.NotificationFeedbackType;
const FEEDBACK = { success: Success, error: Failure, info: Warning };

/** A device without a motor refuses, which is of no interest. */
export const buzz = (tone) => Haptics.notificationAsync(FEEDBACK[tone]).catch(() => {});
