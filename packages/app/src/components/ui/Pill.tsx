import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useTheme, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status. Place it in a Row, which keeps it from stretching. */
export function Pill({ label, tone = "neutral", icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="pill" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
