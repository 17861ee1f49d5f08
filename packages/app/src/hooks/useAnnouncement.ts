import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Platform } from "react-native";

function announceMessage(message: string): void {
  // Without the queue, VoiceOver drops an announcement that arrives while it is speaking.
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Has the screen reader speak message when it appears or changes. Other tabs and covered screens
 * stay mounted, and announce nothing.
 */
export function useAnnouncement(message: string | null | undefined): void {
  // Undefined outside the navigator, where the recovery screen can be.
  const navigation = use(NavigationContext);
  const announceIfFocused = useEffectEvent((text: string) => {
    if (navigation?.isFocused() ?? true) announceMessage(text);
  });
  useEffect(() => {
    if (message) announceIfFocused(message);
  }, [message]);
}
