import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "../../theme";
import { Row, Text } from "../ui";

// prettier-ignore
const MONTH_NAMES = [
  "January", "February", "March", "April", "May", "June",
  "July", "August", "September", "October", "November", "December",
];

/** A strip of the twelve months, with seasonMonths (1 to 12) filled. */
export function SeasonCalendar({ seasonMonths }: { seasonMonths: number[] }): ReactElement {
  const styles = useStyles();
  const seasonNames = seasonMonths.map((month) => MONTH_NAMES[month - 1]).join(", ");
  return (
    <Row accessible role="img" aria-label={`Best in ${seasonNames}`} gap="xxs">
      {MONTH_NAMES.map((name, index) => {
        const isInSeason = seasonMonths.includes(index + 1);
        return (
          <View key={name} style={[styles.month, isInSeason && styles.inSeason]}>
            <Text
              variant="pill"
              color={isInSeason ? "onPrimary" : "textMuted"}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {name.charAt(0)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  month: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
  inSeason: { backgroundColor: colors.primary },
}));
