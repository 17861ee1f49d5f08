import type { MapViewProps } from "@sassafras/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { fixedColors, radii, spacing } from "../../theme";
import { Text } from "../ui";

/** The platform's map, filling its parent, with the attribution just above padding.bottom. */
export function BaseMap({ style, ...props }: MapViewProps): ReactElement {
  const { mapView: MapView } = getAdapters();
  return (
    <View style={[styles.container, style]}>
      <MapView {...props} style={styles.container} />
      {props.tiles && (
        <View style={[styles.attribution, { bottom: (props.padding?.bottom ?? 0) + spacing.xs }]}>
          <Text variant="fine" maxFontSizeMultiplier={1.3} style={styles.attributionText}>
            © OpenStreetMap contributors
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  attribution: {
    position: "absolute",
    left: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: fixedColors.mapScrim,
    pointerEvents: "none",
  },
  attributionText: { color: fixedColors.slate },
});
