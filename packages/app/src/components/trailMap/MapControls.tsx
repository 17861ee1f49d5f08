import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Chip, IconButton, Row } from "../ui";

/** Leaves room for the map's attribution. */
const ATTRIBUTION_CLEARANCE = 22;

interface MapControlsProps {
  /** The height of the sheet at rest. */
  bottom: number;
  hasPosition: boolean;
  isFollowing: boolean;
  onWhereAmI: () => void;
  onShowPreserve: () => void;
  onRecenter: () => void;
}

export function MapControls(props: MapControlsProps): ReactElement {
  return (
    <Row style={[styles.controls, { bottom: props.bottom + ATTRIBUTION_CLEARANCE }]}>
      <Chip
        label="Where am I"
        icon="help-buoy-outline"
        variant="floating"
        onPress={props.onWhereAmI}
      />
      <View style={styles.spacer} />
      <IconButton
        icon="scan-outline"
        accessibilityLabel="Show the whole preserve"
        variant="floating"
        onPress={props.onShowPreserve}
      />
      {props.hasPosition && (
        <IconButton
          icon={props.isFollowing ? "navigate" : "locate-outline"}
          accessibilityLabel="Center on my position"
          variant="floating"
          color={props.isFollowing ? "primary" : "text"}
          onPress={props.onRecenter}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "box-none",
  },
  spacer: { flex: 1, pointerEvents: "none" },
});
