import { Button as ElementsButton } from "@rneui/themed";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY, radii, sizes, spacing, useTheme, type Colors } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { addPressedState } from "./Touchable";

interface VariantColors {
  foreground: keyof Colors;
  background?: keyof Colors;
  border?: keyof Colors;
}

const VARIANTS = {
  filled: { foreground: "onPrimary", background: "primary" },
  outlined: { foreground: "primary", background: "surface", border: "primary" },
  tonal: { foreground: "text", background: "surfaceMuted" },
  plain: { foreground: "primary" },
  danger: { foreground: "danger", background: "dangerTint" },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 points high with smaller text, for use inside rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner beside the label and ignores presses. */
  isLoading?: boolean;
  /** Replaces label for screen readers when label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border }: VariantColors = VARIANTS[variant];
  return (
    <ElementsButton
      type="clear"
      radius={radii.button}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      android_ripple={null}
      style={addPressedState(styles.touchable)}
      containerStyle={[isDisabled && styles.disabled, style]}
      buttonStyle={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={isCompact ? "label" : "rowTitle"}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </ElementsButton>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  button: {
    flexGrow: 1,
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
