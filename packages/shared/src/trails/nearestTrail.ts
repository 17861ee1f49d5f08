import type { Position } from "../api";
import { isSegmentClosed, type TrailNetwork } from "./network";
import { TRAIL_SEARCH_METERS } from "./tracking";

export interface NearestTrail {
  /** Undefined for an unblazed path. */
  trailId: string | undefined;
  distanceMeters: number;
  bearingDegrees: number;
}

export function findNearestOpenTrail(
  network: TrailNetwork,
  position: Position,
  closedTrailIds: readonly string[],
): NearestTrail | undefined {
  const match = network.index.findNearest(
    position,
    TRAIL_SEARCH_METERS,
    (segment) => !isSegmentClosed(segment, closedTrailIds),
  );
  if (!match) return undefined;
  return {
    trailId: match.line.trailIds.find((id) => !closedTrailIds.includes(id)),
    distanceMeters: match.distanceMeters,
    bearingDegrees: network.ruler.bearing(position, match.point),
  };
}
