import type { Position } from "../api";
import type { LatLng } from "../geo/distance";

export function toPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

const COMPASS_POINTS = [
  "north",
  "northeast",
  "east",
  "southeast",
  "south",
  "southwest",
  "west",
  "northwest",
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** bearingDegrees is clockwise from north, and may be negative. */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  const sector = Math.round(bearingDegrees / 45);
  return COMPASS_POINTS[((sector % 8) + 8) % 8] ?? "north";
}
