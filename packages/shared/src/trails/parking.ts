import type { PointOfInterest, PreserveBundle } from "../api";
import { getDistanceMeters, type LatLng } from "../geo/distance";
import { getEasternDate } from "../time/easternTime";

/** A fix at most this far outside the boundary counts as being at the preserve. */
export const ARRIVAL_MARGIN_METERS = 500;

/** An evening visit that runs past midnight keeps its lot. */
const OVERNIGHT_GRACE_MS = 6 * 60 * 60 * 1000;

/** Where the car is. A position outlives a publish that renames or renumbers the lots. */
export interface ParkingChoice extends LatLng {
  preserveId: string;
  chosenAt: string;
}

export function getParkingLots(bundle: PreserveBundle): PointOfInterest[] {
  return bundle.pois.filter((poi) => poi.kind === "parking");
}

export function findNearestLot(
  lots: readonly PointOfInterest[],
  position: LatLng,
): { lot: PointOfInterest; distanceMeters: number } | undefined {
  return lots
    .map((lot) => ({ lot, distanceMeters: getDistanceMeters(position, lot) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)[0];
}

export function isChoiceCurrent(choice: ParkingChoice | undefined, now: Date): boolean {
  if (!choice) return false;
  const chosenAt = new Date(choice.chosenAt);
  return (
    getEasternDate(chosenAt) === getEasternDate(now) ||
    now.getTime() - chosenAt.getTime() < OVERNIGHT_GRACE_MS
  );
}

/** The lot nearest today's choice or, without one, the preserve's main parking point. */
export function getTargetLot(
  bundle: PreserveBundle,
  choice: ParkingChoice | undefined,
  now: Date,
): PointOfInterest | undefined {
  const { parkingLat: lat, parkingLng: lng } = bundle.preserve;
  const position = choice && isChoiceCurrent(choice, now) ? choice : { lat, lng };
  return findNearestLot(getParkingLots(bundle), position)?.lot;
}
