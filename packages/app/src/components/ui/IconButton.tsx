import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import {
  createThemedStyles,
  DISABLED_OPACITY,
  radii,
  shadows,
  sizes,
  type Colors,
} from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** floating is a raised circle for use over a map or a photo. */
  variant?: "plain" | "tonal" | "floating";
  color?: keyof Colors;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  color = "text",
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: "center",
    justifyContent: "center",
  },
  plain: {},
  tonal: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  disabled: { opacity: DISABLED_OPACITY },
}));
