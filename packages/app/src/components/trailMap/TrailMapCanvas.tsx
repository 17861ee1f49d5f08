import {
  type Bounds,
  type EdgeInsets,
  getMetersPerPoint,
  type LatLng,
  type MapHandle,
  type MapMarker,
  type MapPolygon,
  type Viewport,
} from "@sassafras/map";
import { getPolygons, toLatLng } from "@sassafras/shared/geo/bounds";
import { getDistanceMeters } from "@sassafras/shared/geo/distance";
import { OUTSIDE_PRESERVE_METERS } from "@sassafras/shared/trails/boundary";
import { findTrailIdsNear } from "@sassafras/shared/trails/network";
import { toPosition } from "@sassafras/shared/trails/position";
import type { TrackedPosition } from "@sassafras/shared/trails/tracking";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import { type ReactElement, type Ref, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import {
  createGroundLines,
  createRouteLines,
  createTrackLines,
  createTrailLines,
} from "../../domain/trailLines";
import { useHeading } from "../../hooks/useHeading";
import { usePreserveTiles } from "../../hooks/useTiles";
import type { WalkBack } from "../../hooks/useWalkBack";
import { useWalkStore } from "../../stores/walkStore";
import { sizes } from "../../theme";
import { trailMapColors } from "../../theme/trailMapColors";
import { BaseMap } from "../map/BaseMap";
import { type Selection, selectTrails } from "./selection";
import { useTrailMarkers } from "./useTrailMarkers";

export const TRAIL_MAP_ZOOM_RANGE = { minZoom: 12, maxZoom: 19 };
export const ZOOM_BEFORE_LAYOUT = 15;
/** Lanes and markers are laid out again only when the zoom changes by this much. */
const LAYOUT_ZOOM_STEP = 0.5;
const TOUCH_RADIUS = sizes.touchTarget / 2;
/** A press within this many points of a trail is on its line. */
const TRAIL_HIT_RADIUS = 6;

interface TrailMapCanvasProps {
  mapRef: Ref<MapHandle>;
  model: TrailModel;
  initialBounds: Bounds;
  padding: EdgeInsets;
  closedTrailIds: readonly string[];
  selection: Selection | undefined;
  position: TrackedPosition | undefined;
  targetLotId: string | undefined;
  /** Set while guidance is on. */
  walkBack: WalkBack | undefined;
  /** Must keep its identity between renders. */
  onSelect: (selection: Selection | undefined) => void;
  onPan: () => void;
}

function createPreserveFill({ bundle }: TrailModel): MapPolygon[] {
  return getPolygons(bundle.preserve.boundary).map((rings, index) => ({
    id: `preserve-${index}`,
    rings: rings.map((ring) => ring.map(toLatLng)),
    fillColor: trailMapColors.preserveFill,
  }));
}

/** The map with its overlays. Trail lines depend on neither the position nor the heading. */
export function TrailMapCanvas({ mapRef, ...props }: TrailMapCanvasProps): ReactElement {
  const { model, closedTrailIds, selection, position, walkBack, onSelect } = props;
  const { preserve } = model.bundle;
  const tiles = usePreserveTiles(preserve.id);
  const headingDegrees = useHeading();
  const trackPoints = useWalkStore(({ activeWalk }) =>
    activeWalk?.preserveId === preserve.id ? activeWalk.points : undefined,
  );
  const [viewport, setViewport] = useState<Viewport>();

  const zoom = viewport?.zoom ?? ZOOM_BEFORE_LAYOUT;
  const layoutZoom = Math.round(zoom / LAYOUT_ZOOM_STEP) * LAYOUT_ZOOM_STEP;
  const metersPerPoint = getMetersPerPoint(preserve.lat, layoutZoom);
  const selectedTrailId = selection?.kind === "trail" ? selection.id : undefined;
  const isFaded = selectedTrailId !== undefined;

  const preserveFill = useMemo(() => createPreserveFill(model), [model]);
  const groundLines = useMemo(() => createGroundLines(model), [model]);
  const trailLines = useMemo(
    () => createTrailLines(model, { closedTrailIds, selectedTrailId, isFaded }, metersPerPoint),
    [model, closedTrailIds, selectedTrailId, isFaded, metersPerPoint],
  );
  const trackLines = useMemo(() => createTrackLines(trackPoints ?? []), [trackPoints]);
  const lines = useMemo(
    () => [
      ...groundLines,
      ...trailLines,
      ...trackLines,
      ...(walkBack ? createRouteLines(walkBack.route, walkBack.from, walkBack.lot) : []),
    ],
    [groundLines, trailLines, trackLines, walkBack],
  );
  const markers = useTrailMarkers({
    model,
    closedTrailIds,
    activePoiId: selection?.kind === "poi" ? selection.id : walkBack?.lot.id,
    metersPerPoint,
    targetLotId: props.targetLotId,
    visibleBounds: viewport?.bounds,
    onSelect,
  });

  /** A symbol is smaller than a touch target, so a press beside it that hits no trail selects it. */
  function selectAt(point: LatLng): void {
    const scale = getMetersPerPoint(point.lat, zoom);
    const findTrailIds = (radius: number): string[] =>
      findTrailIdsNear(model.network, toPosition(point), radius * scale);
    const getDistance = ({ position: markerPosition }: MapMarker): number =>
      getDistanceMeters(markerPosition, point) / scale;
    const [nearestMarker] = markers
      .filter((marker) => getDistance(marker) <= TOUCH_RADIUS)
      .sort((first, second) => getDistance(first) - getDistance(second));

    if (nearestMarker && findTrailIds(TRAIL_HIT_RADIUS).length === 0) nearestMarker.onPress?.();
    else onSelect(selectTrails(findTrailIds(TOUCH_RADIUS)));
  }

  return (
    <BaseMap
      ref={mapRef}
      accessibilityLabel={`Trail map of ${preserve.name}`}
      tiles={tiles}
      initialBounds={props.initialBounds}
      padding={props.padding}
      {...TRAIL_MAP_ZOOM_RANGE}
      polygons={tiles ? undefined : preserveFill}
      lines={lines}
      markers={markers}
      userLocation={
        position && {
          lat: position.fix.lat,
          lng: position.fix.lng,
          accuracyMeters: position.fix.accuracyMeters,
          headingDegrees,
          label: position.metersOutside > OUTSIDE_PRESERVE_METERS ? "Outside preserve" : undefined,
        }
      }
      onPress={selectAt}
      onPan={props.onPan}
      onViewportChange={setViewport}
      style={StyleSheet.absoluteFill}
    />
  );
}
