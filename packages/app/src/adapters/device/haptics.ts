import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticsAdapter } from "../types";

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: HapticsAdapter = {
  play(feedback) {
    FEEDBACK_PLAYERS[feedback]().catch((error: unknown) =>
      console.warn(`Haptic feedback "${feedback}" failed`, error),
    );
  },
};
