import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '../HapticsService';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const nativeHapticsService: HapticsService = {
  playFeedback(feedback) {
    // A device without a vibration motor must not fail the action that the feedback confirms.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
