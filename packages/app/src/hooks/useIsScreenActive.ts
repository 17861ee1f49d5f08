import { useIsFocused } from "expo-router";

import { useIsForeground } from "./useIsForeground";

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
