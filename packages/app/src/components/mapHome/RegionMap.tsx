import {
  createClusterIndex,
  type Bounds,
  type MapHandle,
  type MapMarker,
  type MapViewProps,
} from "@sassafras/map";
import type { Preserve } from "@sassafras/shared/api";
import { getBounds, padBounds } from "@sassafras/shared/geo/bounds";
import { useMemo, useState, type ReactElement, type RefObject } from "react";

import { useRegionTiles } from "../../hooks/useTiles";
import { BaseMap } from "../map/BaseMap";
import { ClusterPin, PreservePin } from "./Pins";

/** Eastern Pennsylvania and southern New Jersey, shown until the feed arrives. */
const DEFAULT_REGION: Bounds = { south: 39.2, west: -76.2, north: 40.9, east: -74.4 };
const REGION_MARGIN_METERS = 12_000;
const INITIAL_ZOOM = 8;

export function getRegionBounds(preserves: readonly Preserve[]): Bounds {
  if (preserves.length === 0) return DEFAULT_REGION;
  return padBounds(getBounds(preserves), REGION_MARGIN_METERS);
}

interface RegionMapProps extends Pick<MapViewProps, "padding" | "userLocation" | "onPan"> {
  mapRef: RefObject<MapHandle | null>;
  preserves: readonly Preserve[];
  selectedId: string | null;
  /** Null when the user taps the map itself. */
  onSelect: (preserveId: string | null) => void;
}

/** The region's map with a pin for each preserve, clustered where pins would overlap. */
export function RegionMap({
  mapRef,
  preserves,
  selectedId,
  onSelect,
  ...mapProps
}: RegionMapProps): ReactElement {
  const tiles = useRegionTiles();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const clusterIndex = useMemo(() => createClusterIndex(preserves), [preserves]);

  const markers = useMemo(
    () =>
      clusterIndex.getClusters(zoom).map((cluster): MapMarker => {
        if (cluster.kind === "cluster") {
          return {
            id: cluster.id,
            position: cluster.position,
            content: <ClusterPin count={cluster.itemCount} />,
            accessibilityLabel: `${cluster.itemCount} preserves, zoom in`,
            onPress: () => mapRef.current?.centerOn(cluster.position, cluster.expansionZoom),
          };
        }
        const { id, name, lat, lng } = cluster.item;
        return {
          id,
          position: { lat, lng },
          content: <PreservePin isSelected={id === selectedId} />,
          accessibilityLabel: name,
          onPress: () => onSelect(id),
        };
      }),
    [clusterIndex, zoom, selectedId, onSelect, mapRef],
  );

  return (
    <BaseMap
      // Starts again from initialBounds when the first preserves arrive.
      key={preserves.length > 0 ? "preserves" : "default"}
      ref={mapRef}
      accessibilityLabel="Map of preserves"
      tiles={tiles}
      initialBounds={getRegionBounds(preserves)}
      minZoom={5}
      maxZoom={14}
      markers={markers}
      onPress={() => onSelect(null)}
      onViewportChange={(viewport) => setZoom(Math.round(viewport.zoom))}
      {...mapProps}
    />
  );
}
