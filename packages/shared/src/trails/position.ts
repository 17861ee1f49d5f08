import CheapRuler from "cheap-ruler";

import type { Position } from "../api";

interface Coordinates {
  lat: number;
  lng: number;
}

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

export function toLatLng([lng, lat]: Position): Coordinates {
  return { lat, lng };
}

/** A planar approximation, within 0.1% over the extent of a preserve. */
export function getStepMeters(from: Coordinates, to: Coordinates): number {
  return new CheapRuler(from.lat, "meters").distance(toPosition(from), toPosition(to));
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
