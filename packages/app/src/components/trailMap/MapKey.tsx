import type { PointOfInterest } from "@sassafras/shared/api";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import {
  BOUNDARY_STROKE,
  CLOSED_STROKE,
  PATH_STROKE,
  type Stroke,
  TRACK_STROKE,
} from "../../domain/trailLines";
import { POI_KIND_LABELS } from "../../domain/trailText";
import { radii, spacing } from "../../theme";
import { trailMapColors } from "../../theme/trailMapColors";
import { ListRow, Row, Section, Text } from "../ui";
import { PoiSymbol } from "./PoiSymbol";

const SWATCH = { width: 32, height: 20 };

function LineKey({ label, stroke }: { label: string; stroke: Stroke }): ReactElement {
  return (
    <Row>
      <View aria-hidden style={styles.swatch}>
        <Svg {...SWATCH}>
          <Line
            x1={2}
            x2={SWATCH.width - 2}
            y1={SWATCH.height / 2}
            y2={SWATCH.height / 2}
            stroke={stroke.color}
            strokeWidth={stroke.width}
            strokeDasharray={stroke.dashPattern}
          />
        </Svg>
      </View>
      <Text variant="note" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

interface MapKeyProps {
  model: TrailModel;
  hasClosedTrails: boolean;
  hasTrack: boolean;
  onSelectPoi: (poi: PointOfInterest) => void;
}

/** Everything on the map other than the trails: the kinds of line, and each point of interest. */
export function MapKey({
  model,
  hasClosedTrails,
  hasTrack,
  onSelectPoi,
}: MapKeyProps): ReactElement {
  const hasPaths = model.network.segments.some((segment) => segment.trailIds.length === 0);
  const pois = [...model.lots, ...model.bundle.pois.filter((poi) => poi.kind !== "parking")];
  return (
    <>
      <Row shouldWrap gap="md" style={styles.lineKeys}>
        {hasPaths && <LineKey label="Unblazed path" stroke={PATH_STROKE} />}
        <LineKey label="Boundary" stroke={BOUNDARY_STROKE} />
        {hasClosedTrails && <LineKey label="Closed trail" stroke={CLOSED_STROKE} />}
        {hasTrack && <LineKey label="Your walk" stroke={TRACK_STROKE} />}
      </Row>
      <Section title="Places">
        <View>
          {pois.map((poi) => (
            <ListRow
              key={poi.id}
              title={poi.name}
              subtitle={
                poi.name.toLowerCase().includes(poi.kind) ? undefined : POI_KIND_LABELS[poi.kind]
              }
              leading={<PoiSymbol kind={poi.kind} />}
              onPress={() => onSelectPoi(poi)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  lineKeys: { paddingTop: spacing.sm },
  swatch: { borderRadius: radii.small, backgroundColor: trailMapColors.preserveFill },
});
