import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
