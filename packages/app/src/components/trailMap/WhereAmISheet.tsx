import { getDistanceMeters, type LatLng } from "@sassafras/shared/geo/distance";
import { STATE_NAMES } from "@sassafras/shared/preserves/species";
import { findNearestOpenTrail } from "@sassafras/shared/trails/nearestTrail";
import { ON_TRAIL_METERS } from "@sassafras/shared/trails/offTrail";
import { findNearestLot } from "@sassafras/shared/trails/parking";
import { toPosition } from "@sassafras/shared/trails/position";
import type { TrackedPosition } from "@sassafras/shared/trails/tracking";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import { formatFeet, formatShortDistance } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { findTrail, formatAge, formatNearestTrail } from "../../domain/guidanceText";
import { useStaleFixAge } from "../../hooks/useStaleFixAge";
import { openLink } from "../../services/links";
import { spacing } from "../../theme";
import { Banner, Button, Card, ModalSheet, SectionLabel, Text } from "../ui";

interface WhereAmIProps {
  model: TrailModel;
  /** The last accepted position, however old. */
  position: TrackedPosition | undefined;
}

function Coordinates({ position }: { position: LatLng }): ReactElement {
  return (
    <Card variant="tinted" style={styles.coordinates}>
      {(
        [
          ["Latitude", position.lat],
          ["Longitude", position.lng],
        ] as const
      ).map(([label, degrees]) => (
        <View key={label} accessible>
          <SectionLabel>{label}</SectionLabel>
          <Text variant="figure" selectable style={styles.digits}>
            {degrees.toFixed(5)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function describeSurroundings(
  { bundle, network, lots }: TrailModel,
  position: TrackedPosition,
): string {
  const { fix, metersOutside } = position;
  if (metersOutside === Infinity) {
    const distance = formatShortDistance(getDistanceMeters(fix, bundle.preserve));
    return `You are outside this preserve, ${distance} from its center.`;
  }
  const sentences: string[] = [];
  if (metersOutside > fix.accuracyMeters) {
    sentences.push(`You are ${formatShortDistance(metersOutside)} outside the boundary.`);
  }
  // A dispatcher needs the nearest trail whether or not it is closed.
  const nearest = findNearestOpenTrail(network, toPosition(fix), []);
  if (nearest) {
    const name = findTrail(bundle.trails, nearest.trailId)?.name ?? "an unblazed path";
    const isOnTrail = nearest.distanceMeters <= ON_TRAIL_METERS;
    sentences.push(isOnTrail ? `You are on ${name}.` : formatNearestTrail(nearest, bundle.trails));
  }
  const parking = findNearestLot(lots, fix);
  if (parking) {
    const distance = formatShortDistance(parking.distanceMeters);
    sentences.push(`${parking.lot.name} is ${distance} away.`);
  }
  return sentences.join(" ");
}

function PositionDetails({ model, position }: WhereAmIProps): ReactElement {
  const staleAgeMs = useStaleFixAge(position?.receivedAt);
  if (!position) {
    const { parkingLat, parkingLng } = model.bundle.preserve;
    return (
      <Banner
        tone="warning"
        title="Your position is not known."
        message={`The main parking lot is at ${parkingLat.toFixed(5)}, ${parkingLng.toFixed(5)}.`}
      />
    );
  }
  return (
    <>
      {staleAgeMs !== undefined && (
        <Banner tone="warning" message={`This position is from ${formatAge(staleAgeMs)} ago.`} />
      )}
      <Coordinates position={position.fix} />
      <Text color="textSecondary">
        {describeSurroundings(model, position)} Accurate to about{" "}
        {formatFeet(position.fix.accuracyMeters)}.
      </Text>
    </>
  );
}

/** The position in large type, to read to a dispatcher. */
export function WhereAmISheet({
  model,
  position,
  isVisible,
  onClose,
}: WhereAmIProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { name, county, state } = model.bundle.preserve;
  return (
    <ModalSheet title="Where am I" isVisible={isVisible} onClose={onClose}>
      <View>
        <Text variant="title">{name}</Text>
        <Text color="textSecondary">
          {county ? `${county} County, ${STATE_NAMES[state]}` : STATE_NAMES[state]}
        </Text>
      </View>
      <PositionDetails model={model} position={position} />
      <Button
        label="Call 911"
        icon="call"
        variant="danger"
        onPress={() => openLink("tel:911")}
        style={styles.call}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  coordinates: { gap: spacing.sm, padding: spacing.lg },
  digits: { fontVariant: ["tabular-nums"], letterSpacing: 1 },
  call: { marginTop: spacing.xs },
});
