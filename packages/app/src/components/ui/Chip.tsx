import { Chip as ElementsChip } from "@rneui/themed";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, shadows, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { addPressedState } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Without it the chip is a label, not a control. */
  onPress?: () => void;
  /** When given, the chip is a checkbox. */
  isSelected?: boolean;
  /** filled has the selected look on a plain button; floating is for use over a map. */
  variant?: "outlined" | "filled" | "floating";
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected,
  variant = "outlined",
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? "filled" : variant;
  const color = appearance === "filled" ? "onPrimary" : "text";
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={[styles.chip, styles[appearance]]}>{content}</View>;
  return (
    <ElementsChip
      type="outline"
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      android_ripple={null}
      style={addPressedState(styles.touchTarget)}
      containerStyle={styles.container}
      buttonStyle={[styles.chip, styles[appearance]]}
    >
      {content}
    </ElementsChip>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: "visible", flexShrink: 1 },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  floating: {
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
}));
