import { getMetersPerPoint, type MapLine } from "@sassafras/map";
import type { PreserveBundle } from "@sassafras/shared/api";
import type { TrackPoint } from "@sassafras/shared/trails/track";
import { getTrailModel } from "@sassafras/shared/trails/trailModel";
import { type ReactElement, useMemo, useState } from "react";

import { getPaddedBounds } from "../../domain/trailBounds";
import { createTrackLines, createTrailLines, TRACK_STROKE } from "../../domain/trailLines";
import { usePreserveTiles } from "../../hooks/useTiles";
import { useBundle } from "../../stores/feedStore";
import { BaseMap } from "../map/BaseMap";
import { TRAIL_MAP_ZOOM_RANGE, ZOOM_BEFORE_LAYOUT } from "../trailMap/TrailMapCanvas";

const FADED_TRAILS = { closedTrailIds: [], selectedTrailId: undefined, isFaded: true };

function createBackgroundLines(bundle: PreserveBundle, zoom: number): MapLine[] {
  const metersPerPoint = getMetersPerPoint(bundle.preserve.lat, zoom);
  return createTrailLines(getTrailModel(bundle), FADED_TRAILS, metersPerPoint);
}

interface TrackMapProps {
  preserveId: string;
  /** At least one. */
  points: TrackPoint[];
}

/** A still map of a track over the preserve's trails. It fills its parent. */
export function TrackMap({ preserveId, points }: TrackMapProps): ReactElement {
  const bundle = useBundle(preserveId);
  const tiles = usePreserveTiles(preserveId);
  const [zoom, setZoom] = useState(ZOOM_BEFORE_LAYOUT);
  const lines = useMemo(
    () => [
      ...(bundle ? createBackgroundLines(bundle, zoom) : []),
      ...createTrackLines(points, { color: TRACK_STROKE.color, width: 4 }),
    ],
    [bundle, zoom, points],
  );

  return (
    <BaseMap
      accessibilityLabel="Map of your walk"
      isInteractive={false}
      tiles={tiles}
      initialBounds={getPaddedBounds(points)}
      {...TRAIL_MAP_ZOOM_RANGE}
      lines={lines}
      onViewportChange={(viewport) => setZoom(viewport.zoom)}
    />
  );
}
