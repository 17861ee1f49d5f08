import type { LatLng } from "@sassafras/map";
import type { Trail } from "@sassafras/shared/api";
import CheapRuler from "cheap-ruler";

type Point = [lng: number, lat: number];

export interface WalkStep {
  position: LatLng;
  headingDegrees: number;
}

/** The longest part, because the parts of a trail need not connect. */
function getWalkableLine({ geometry }: Trail): Point[] {
  const parts = geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;
  return parts.reduce((longest, part) =>
    part.length > longest.length ? part : longest,
  ) as Point[];
}

/** Where a walker is after distanceMeters, turning back at each end, offsetMeters to one side. */
export function getWalkStep(trail: Trail, distanceMeters: number, offsetMeters: number): WalkStep {
  const line = getWalkableLine(trail);
  const ruler = new CheapRuler(line[0]?.[1] ?? 0, "meters");
  const lengthMeters = ruler.lineDistance(line);
  const getPoint = (meters: number): Point =>
    ruler.along(line, lengthMeters - Math.abs((meters % (2 * lengthMeters)) - lengthMeters));

  const point = getPoint(distanceMeters);
  const headingDegrees = (ruler.bearing(point, getPoint(distanceMeters + 15)) + 360) % 360;
  const [lng, lat] = ruler.destination(point, offsetMeters, headingDegrees + 90);
  return { position: { lat, lng }, headingDegrees };
}
