import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import CheapRuler from "cheap-ruler";

import type { Boundary, Position, Preserve } from "../api";
import { getPolygons } from "../geo/bounds";
import { type Line, LineIndex } from "./lineIndex";

/** Beyond this distance from the boundary, the position is labeled "Outside preserve". */
export const OUTSIDE_PRESERVE_METERS = 2000;

export interface BoundaryIndex {
  boundary: Boundary;
  rings: LineIndex<Line>;
}

export function buildBoundaryIndex({ boundary, lat }: Preserve): BoundaryIndex {
  const rings = getPolygons(boundary)
    .flat()
    .map((coordinates) => ({ coordinates }));
  return { boundary, rings: new LineIndex(rings, new CheapRuler(lat, "meters")) };
}

/** 0 inside the boundary, and Infinity beyond OUTSIDE_PRESERVE_METERS. */
export function getMetersOutside({ boundary, rings }: BoundaryIndex, position: Position): number {
  if (booleanPointInPolygon(position, boundary)) return 0;
  return rings.findNearest(position, OUTSIDE_PRESERVE_METERS)?.distanceMeters ?? Infinity;
}
