import { noop } from 'es-toolkit/function/noop';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '@/services/haptics/haptics';

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(noop),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
  playSelection: () => void selectionAsync().catch(noop),
};
