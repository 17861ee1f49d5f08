import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

/** Overrides the root's status bar while a focused screen draws tiles or a photo under it. */
export function OverlayStatusBar({ style }: { style: "dark" | "light" }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
