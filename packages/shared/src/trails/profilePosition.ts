import type { ElevationSample, Position, Trail } from "../api";
import { findTrailIdsNear, type TrailNetwork } from "./network";
import { toPosition } from "./position";

const MAX_TRAIL_DISTANCE_METERS = 30;

export type ProfilePoint = Pick<ElevationSample, "distanceMeters" | "elevationMeters">;

/** Where position falls on the trail's elevation profile. Undefined when it is not on the trail. */
export function findProfilePoint(
  network: TrailNetwork,
  trail: Trail,
  position: Position,
): ProfilePoint | undefined {
  const profile = trail.elevation?.profile ?? [];
  if (profile.length < 2) return undefined;
  if (!findTrailIdsNear(network, position, MAX_TRAIL_DISTANCE_METERS).includes(trail.id))
    return undefined;

  const { index, t } = network.ruler.pointOnLine(profile.map(toPosition), position);
  const [from, to] = profile.slice(index, index + 2);
  if (!from || !to) return undefined;
  return {
    distanceMeters: from.distanceMeters + t * (to.distanceMeters - from.distanceMeters),
    elevationMeters: from.elevationMeters + t * (to.elevationMeters - from.elevationMeters),
  };
}
