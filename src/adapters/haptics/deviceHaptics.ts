import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './Haptics';

export const deviceHaptics: Haptics = {
  notifySuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
  },
  notifyWarning() {
    notificationAsync(NotificationFeedbackType.Warning).catch(console.warn);
  },
  notifyTap() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
};
