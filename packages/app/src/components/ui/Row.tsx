import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { spacing } from "../../theme";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  shouldWrap?: boolean;
}

/** Lays its children out side by side, centered vertically. */
export function Row({ gap = "sm", shouldWrap = false, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[
        { flexDirection: "row", alignItems: "center", gap: spacing[gap] },
        shouldWrap && { flexWrap: "wrap" },
        style,
      ]}
      {...props}
    />
  );
}
