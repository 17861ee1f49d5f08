import { useFocusEffect } from "expo-router";
import { setStatusBarStyle } from "expo-status-bar";
import { useCallback } from "react";

import { useTheme } from "../theme";

/** Sets the status bar's style while a focused screen draws tiles or a photo under it. */
export function useOverlayStatusBar(style: "dark" | "light" | null): void {
  const themeStyle = useTheme().isDark ? "light" : "dark";
  useFocusEffect(
    useCallback(() => {
      setStatusBarStyle(style ?? themeStyle);
      return () => setStatusBarStyle(themeStyle);
    }, [style, themeStyle]),
  );
}
