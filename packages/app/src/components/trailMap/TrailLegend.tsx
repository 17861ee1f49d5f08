import type { Trail } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DIFFICULTY_LABELS, formatTrailLength } from "../../domain/trailText";
import { sizes, spacing } from "../../theme";
import { Pill, SectionLabel, Text, Touchable } from "../ui";
import { TrailBlaze } from "./TrailBlaze";

interface TrailLegendProps {
  trails: readonly Trail[];
  closedTrailIds: readonly string[];
  onSelectTrail: (trail: Trail) => void;
}

export function TrailLegend({
  trails,
  closedTrailIds,
  onSelectTrail,
}: TrailLegendProps): ReactElement {
  return (
    <View>
      <SectionLabel>Legend</SectionLabel>
      {trails.length === 0 && (
        <Text color="textMuted" style={styles.empty}>
          This preserve has no blazed trails.
        </Text>
      )}
      {trails.map((trail) => {
        const isClosed = closedTrailIds.includes(trail.id);
        const facts = [formatTrailLength(trail), DIFFICULTY_LABELS[trail.difficulty]];
        return (
          <Touchable
            key={trail.id}
            aria-label={[trail.name, ...(isClosed ? ["Closed"] : facts)].join(", ")}
            onPress={() => onSelectTrail(trail)}
            style={styles.row}
          >
            <TrailBlaze trail={trail} isClosed={isClosed} />
            <Text variant="rowTitle" style={styles.name}>
              {trail.name}
            </Text>
            {isClosed ? (
              <Pill label="Closed" tone="warning" icon="warning" />
            ) : (
              <Text variant="caption" color="textMuted" style={styles.facts}>
                {facts.join(" · ")}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  name: { flex: 1, paddingVertical: spacing.xs },
  facts: { maxWidth: "45%", textAlign: "right" },
});
