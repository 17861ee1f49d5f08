import { formatEastern } from "@sassafras/shared/time/format";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "../../theme";
import { Text } from "../ui";

/** Decorative: the text or label beside it must carry the date. */
export function DateTile({ instant, isMuted }: { instant: Date; isMuted: boolean }): ReactElement {
  const styles = useStyles();
  const color = isMuted ? "textMuted" : "success";
  return (
    <View aria-hidden style={[styles.tile, isMuted && styles.muted]}>
      <Text variant="sectionLabel" color={color} maxFontSizeMultiplier={1.5}>
        {formatEastern(instant, "MMM")}
      </Text>
      <Text variant="name" color={color} maxFontSizeMultiplier={1.5}>
        {formatEastern(instant, "d")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 52,
    minHeight: 56,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.successTint,
  },
  muted: { backgroundColor: colors.surfaceMuted },
}));
