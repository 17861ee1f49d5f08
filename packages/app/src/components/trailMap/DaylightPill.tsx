import type { Daylight } from "@sassafras/shared/trails/daylight";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatDaylight } from "../../domain/guidanceText";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";
import { trailMapColors } from "../../theme/trailMapColors";
import { Icon, type IconName, Text } from "../ui";

function getIcon(daylight: Daylight): IconName {
  if (daylight.phase !== "day") return "moon";
  return daylight.deadline.kind === "sunset" ? "sunny" : "time";
}

export function DaylightPill({ daylight, now }: { daylight: Daylight; now: Date }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name={getIcon(daylight)} size={17} tint={trailMapColors.daylight} />
      <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.label}>
        {formatDaylight(daylight, now)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    maxWidth: "78%",
    alignItems: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
}));
