import { createTheme, ThemeProvider as ElementsThemeProvider } from "@rneui/themed";
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { useMemo, type ReactElement, type ReactNode } from "react";

import { useTheme } from "../theme";

/** Hands the app's colors to the two libraries that draw with themes of their own. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();

  const elementsTheme = useMemo(() => {
    const palette = {
      primary: colors.primary,
      background: colors.background,
      divider: colors.border,
      error: colors.danger,
    };
    return createTheme({
      mode: isDark ? "dark" : "light",
      lightColors: palette,
      darkColors: palette,
    });
  }, [colors, isDark]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
      },
    };
  }, [colors, isDark]);

  return (
    <ElementsThemeProvider theme={elementsTheme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ElementsThemeProvider>
  );
}
