import type { MapHandle, MapLine, MapMarker } from "@sassafras/map";
import type { RouteStep } from "@sassafras/shared/api";
import { getBounds } from "@sassafras/shared/geo/bounds";
import type { LatLng } from "@sassafras/shared/geo/distance";
import { useLayoutEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRegionTiles } from "../../hooks/useTiles";
import { useLocationStore } from "../../stores/locationStore";
import { fixedColors, radii, spacing } from "../../theme";
import { BaseMap } from "../map/BaseMap";
import { PoiSymbol } from "../trailMap/PoiSymbol";
import { IconButton } from "../ui";
import { PANEL_OVERLAP } from "./layout";
import { ManeuverIcon } from "./ManeuverIcon";

const MIN_ZOOM = 5;
// The region's tiles end at zoom 13, and blur when they are enlarged further than this.
const MAX_ZOOM = 15;
const STEP_ZOOM = 14;

const MAP_PADDING = { top: 0, right: 0, bottom: PANEL_OVERLAP, left: 0 };
const ROUTE_PADDING = { top: 24, right: 72, bottom: PANEL_OVERLAP + 36, left: 32 };

interface RouteMapProps {
  line: LatLng[];
  parking: LatLng;
  selectedStep: RouteStep | null;
  onShowWholeRoute: () => void;
}

function createStepMarker({ maneuver, text, lat, lng }: RouteStep): MapMarker {
  return {
    id: `step-${maneuver}-${lat},${lng}`,
    position: { lat, lng },
    accessibilityLabel: `Selected step: ${text}`,
    content: (
      <View style={styles.stepMarker}>
        <ManeuverIcon maneuver={maneuver} size={18} tint={fixedColors.white} />
      </View>
    ),
  };
}

export function RouteMap({
  line,
  parking,
  selectedStep,
  onShowWholeRoute,
}: RouteMapProps): ReactElement {
  const map = useRef<MapHandle>(null);
  const tiles = useRegionTiles();
  const fix = useLocationStore((state) => (state.status === "located" ? state.fix : null));
  const bounds = useMemo(() => getBounds([...line, parking]), [line, parking]);

  const lines = useMemo<MapLine[]>(
    () => [
      { id: "casing", coordinates: line, color: fixedColors.white, width: 8 },
      { id: "route", coordinates: line, color: fixedColors.green, width: 5 },
    ],
    [line],
  );
  const markers = useMemo<MapMarker[]>(
    () => [
      {
        id: "parking",
        position: parking,
        accessibilityLabel: "Parking",
        content: <PoiSymbol kind="parking" />,
      },
      ...(selectedStep ? [createStepMarker(selectedStep)] : []),
    ],
    [parking, selectedStep],
  );

  useLayoutEffect(() => {
    if (selectedStep) map.current?.centerOn(selectedStep, STEP_ZOOM);
    else map.current?.fitBounds(bounds, ROUTE_PADDING);
  }, [selectedStep, bounds]);

  function showWholeRoute(): void {
    map.current?.fitBounds(bounds, ROUTE_PADDING);
    onShowWholeRoute();
  }

  return (
    <>
      <BaseMap
        ref={map}
        accessibilityLabel="Map of the route"
        tiles={tiles}
        initialBounds={bounds}
        padding={MAP_PADDING}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        lines={lines}
        markers={markers}
        userLocation={
          fix && { ...fix, accuracyMeters: fix.accuracyMeters ?? 0, headingDegrees: null }
        }
      />
      <IconButton
        icon="scan-outline"
        accessibilityLabel="Show whole route"
        variant="floating"
        onPress={showWholeRoute}
        style={styles.wholeRouteButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepMarker: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.darkGreen,
  },
  wholeRouteButton: { position: "absolute", top: spacing.md, right: spacing.md },
});
