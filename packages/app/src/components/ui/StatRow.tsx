import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { createThemedStyles, spacing } from "../../theme";
import { Text } from "./Text";

export interface Stat {
  value: string;
  label: string;
}

/** Two to four headline figures between hairlines, in a column when the text is large. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.stats, !isTextLarge && styles.row]}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={isTextLarge ? styles.line : [styles.stat, index > 0 && styles.divider]}
        >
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
  stats: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: "row" },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderColor: colors.border },
}));
