import CheapRuler from "cheap-ruler";

import type { Boundary, Position } from "../api";
import type { LatLng } from "./distance";

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

/** Each polygon of boundary, as its outer ring followed by its holes. */
export function getPolygons(boundary: Boundary): Position[][][] {
  return boundary.type === "Polygon" ? [boundary.coordinates] : boundary.coordinates;
}

/** The smallest bounds that contain positions, which must not be empty. */
export function getBounds(positions: readonly LatLng[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getBoundaryBounds(boundary: Boundary): Bounds {
  return getBounds(getPolygons(boundary).flatMap((rings) => rings.flat().map(toLatLng)));
}

export function padBounds(bounds: Bounds, paddingMeters: number): Bounds {
  const ruler = new CheapRuler((bounds.south + bounds.north) / 2, "meters");
  const [west, south, east, north] = ruler.bufferBBox(
    [bounds.west, bounds.south, bounds.east, bounds.north],
    paddingMeters,
  );
  return { south, west, north, east };
}
