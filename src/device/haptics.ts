import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device without a motor rejects, and the tap goes on without the buzz.
export const tapBuzz = (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
export const alarmBuzz = (): void =>
  void notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
