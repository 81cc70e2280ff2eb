import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
