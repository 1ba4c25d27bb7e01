import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export type HapticFeedback = keyof typeof FEEDBACK_TYPES;

export function playHaptic(feedback: HapticFeedback): void {
  void notificationAsync(FEEDBACK_TYPES[feedback]);
}
