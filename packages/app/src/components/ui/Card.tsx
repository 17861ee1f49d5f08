import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles, radii, shadows, spacing } from "../../theme";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  variant?: "flat" | "tinted" | "floating";
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = "flat",
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  flat: { borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.surfaceMuted },
  floating: { boxShadow: shadows.floating },
}));
