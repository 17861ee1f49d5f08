import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { fixedColors, radii, shadows, sizes } from "../../theme";
import { Icon, type IconName, Touchable } from "../ui";

interface PhotoCornerButtonProps {
  icon: IconName;
  corner: "top" | "bottom";
  accessibilityLabel: string;
  onPress: () => void;
}

/** A small disc in a right-hand corner of a photo, inside a full-size touch target. */
export function PhotoCornerButton({
  icon,
  corner,
  accessibilityLabel,
  onPress,
}: PhotoCornerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.target, styles[corner]]}
    >
      <View style={styles.disc}>
        <Icon name={icon} size={17} tint={fixedColors.ink} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  disc: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.raised,
  },
});
