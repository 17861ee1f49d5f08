import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import { PromptHost } from "../components/ui/PromptHost";
import { ThemeProvider } from "../providers/ThemeProvider";

export function RootLayout(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <StatusBar style="auto" />
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? "fade" : "default",
            // iOS 26 would otherwise go back on any rightward drag, also over a map or a sheet.
            fullScreenGestureEnabled: false,
          }}
        />
        <PromptHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
