import CheapRuler from "cheap-ruler";

import { getMetersPerPoint } from "./camera";
import type { LatLng } from "./types";

/** Half of a 44-point touch target. */
const DEFAULT_TOLERANCE_POINTS = 22;

/** All lines within tolerancePoints of position on a map at zoom, nearest first. */
export function findLinesNear<Line extends { coordinates: readonly LatLng[] }>(
  lines: readonly Line[],
  position: LatLng,
  zoom: number,
  tolerancePoints = DEFAULT_TOLERANCE_POINTS,
): Line[] {
  const ruler = new CheapRuler(position.lat, "meters");
  const toleranceMeters = tolerancePoints * getMetersPerPoint(position.lat, zoom);

  function getDistanceMeters({ coordinates }: Line): number {
    return coordinates.reduce((minimum, end, index) => {
      const start = coordinates[index - 1] ?? end;
      const distance = ruler.pointToSegmentDistance(
        [position.lng, position.lat],
        [start.lng, start.lat],
        [end.lng, end.lat],
      );
      return Math.min(minimum, distance);
    }, Infinity);
  }

  return lines
    .map((line) => ({ line, distanceMeters: getDistanceMeters(line) }))
    .filter(({ distanceMeters }) => distanceMeters <= toleranceMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ line }) => line);
}
