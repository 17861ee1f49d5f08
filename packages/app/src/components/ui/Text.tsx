import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  MAX_FONT_SCALE,
  REDUCED_MAX_FONT_SCALE,
  typography,
  useTheme,
  type Colors,
} from "../../theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
