import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, spacing } from "../../theme";
import { Text } from "./Text";

export interface Stat {
  value: string;
  label: string;
}

/** Two to four headline figures between hairlines. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
          <Text variant="heading" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderColor: colors.border },
}));
