import type { PointOfInterest } from "@sassafras/shared/api";
import { getDistanceMeters } from "@sassafras/shared/geo/distance";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
// React Native's own ScrollView loses its gestures to the bottom sheet on Android.
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "../../theme";
import { Chip, SectionLabel } from "../ui";

interface LotPickerProps {
  lots: readonly PointOfInterest[];
  targetLot: PointOfInterest;
  onChoose: (lot: PointOfInterest) => void;
}

/** Every lot in one scrolling row, starting with the target and its neighbors. */
export function LotPicker({ lots, targetLot, onChoose }: LotPickerProps): ReactElement {
  // The order follows the first target, so that the chips do not move under the user's thumb.
  const [origin] = useState(targetLot);
  const sortedLots = [...lots].sort(
    (a, b) => getDistanceMeters(origin, a) - getDistanceMeters(origin, b),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SectionLabel>Parked at</SectionLabel>
      {sortedLots.map((lot) => (
        <Chip
          key={lot.id}
          label={lot.name}
          isSelected={lot.id === targetLot.id}
          onPress={() => onChoose(lot)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
});
