import type { PreserveBundle } from "../api";
import { getDistanceMeters, type LatLng } from "../geo/distance";
import { getRoundedMiles } from "../units/format";

export const NEARBY_RADIUS_MILES = 40;
const FALLBACK_COUNT = 5;

export interface PreserveDistance {
  bundle: PreserveBundle;
  distanceMeters: number;
}

export function sortByDistance(
  bundles: readonly PreserveBundle[],
  origin: LatLng,
): PreserveDistance[] {
  return bundles
    .map((bundle) => ({ bundle, distanceMeters: getDistanceMeters(origin, bundle.preserve) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** The preserves within 40 miles, or else the nearest 5. One that reads "40.0 mi" is within. */
export function findNearby(
  bundles: readonly PreserveBundle[],
  origin: LatLng,
): { results: PreserveDistance[]; isWithinRadius: boolean } {
  const sorted = sortByDistance(bundles, origin);
  const nearby = sorted.filter(
    ({ distanceMeters }) => getRoundedMiles(distanceMeters) <= NEARBY_RADIUS_MILES,
  );
  return nearby.length > 0
    ? { results: nearby, isWithinRadius: true }
    : { results: sorted.slice(0, FALLBACK_COUNT), isWithinRadius: false };
}
