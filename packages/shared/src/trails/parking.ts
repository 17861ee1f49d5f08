import type { PointOfInterest, PreserveBundle } from "../api";
import { getStepMeters } from "./position";

/** A fix at most this far outside the boundary counts as being at the preserve. */
export const ARRIVAL_MARGIN_METERS = 500;

export function getParkingLots(bundle: PreserveBundle): PointOfInterest[] {
  return bundle.pois.filter((poi) => poi.kind === "parking");
}

export function findNearestLot(
  lots: readonly PointOfInterest[],
  position: { lat: number; lng: number },
): { lot: PointOfInterest; distanceMeters: number } | undefined {
  return lots
    .map((lot) => ({ lot, distanceMeters: getStepMeters(position, lot) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)[0];
}
