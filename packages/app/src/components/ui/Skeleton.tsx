import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { radii, spacing, useTheme } from "../../theme";
import { Row } from "./Row";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

export function Skeleton({
  height,
  width = "100%",
  radius = "small",
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius: radii[radius], backgroundColor: colors.surfaceMuted }}
    />
  );
}

/** The loading state of a list whose rows have a picture and three lines. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={84} height={80} radius="photo" />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="50%" height={12} />
            <Skeleton width={56} height={20} radius="full" />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
