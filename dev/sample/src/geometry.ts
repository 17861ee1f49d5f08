import { polygonCentroid } from "d3-polygon";

/** Meters east and north of the region's southwest corner. */
export type Point = [x: number, y: number];
export type Position = [longitude: number, latitude: number];
export type Circle = { center: Point; radius: number };

export const REGION_BOUNDS = { west: -76.05, south: 38.85, east: -74, north: 40.95 };

// One scale for the whole region is within 2% of true at its edges.
const METERS_PER_DEGREE_LATITUDE = 111_030;
const METERS_PER_DEGREE_LONGITUDE = 85_500;

export function projectPosition([longitude, latitude]: Position): Point {
  return [
    (longitude - REGION_BOUNDS.west) * METERS_PER_DEGREE_LONGITUDE,
    (latitude - REGION_BOUNDS.south) * METERS_PER_DEGREE_LATITUDE,
  ];
}

/** Returns the position of a point, rounded to 6 decimal places. */
export function unprojectPoint([x, y]: Point): Position {
  return [
    Math.round((REGION_BOUNDS.west + x / METERS_PER_DEGREE_LONGITUDE) * 1e6) / 1e6,
    Math.round((REGION_BOUNDS.south + y / METERS_PER_DEGREE_LATITUDE) * 1e6) / 1e6,
  ];
}

export const [REGION_WIDTH, REGION_HEIGHT] = projectPosition([
  REGION_BOUNDS.east,
  REGION_BOUNDS.north,
]);

export function isInRegion([x, y]: Point): boolean {
  return x >= 0 && y >= 0 && x <= REGION_WIDTH && y <= REGION_HEIGHT;
}

/** Returns the element at index, which counts from the end when negative. Throws if there is none. */
export function getElement<T>(array: readonly T[], index: number): T {
  const element = array.at(index);
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${array.length}`);
  }
  return element;
}

export function getPairs<T>(array: readonly T[]): [T, T][] {
  return array.slice(1).map((element, index) => [getElement(array, index), element]);
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Returns the direction in radians, counterclockwise from east. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Returns the direction of a line at one of its vertices. */
export function getTangentAngle(line: Point[], index: number): number {
  return getAngle(
    getElement(line, Math.max(index - 1, 0)),
    getElement(line, Math.min(index + 1, line.length - 1)),
  );
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Inserts vertices so that none is further than maxSpacing from the next. */
export function densifyLine(line: Point[], maxSpacing: number): Point[] {
  const inserted = getPairs(line).flatMap(([from, to]) => {
    const count = Math.ceil(getDistance(from, to) / maxSpacing);
    return Array.from({ length: count }, (_, index) => interpolatePoint(from, to, index / count));
  });
  return [...inserted, getElement(line, -1)];
}

export function findNearestPoint(points: Point[], target: Point): Point {
  return points.reduce((nearest, point) =>
    getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
  );
}

export function closeRing(points: Point[]): Point[] {
  return [...points, getElement(points, 0)];
}

export function createRectangle(
  center: Point,
  angle: number,
  length: number,
  width: number,
): Point[] {
  const getCorner = (along: number, across: number): Point =>
    movePoint(
      movePoint(center, angle, (along * length) / 2),
      angle + Math.PI / 2,
      (across * width) / 2,
    );
  return closeRing([getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1)]);
}

export function getEnclosingCircle(ring: Point[]): Circle {
  const center = polygonCentroid(ring);
  return { center, radius: Math.max(...ring.map((point) => getDistance(center, point))) };
}

/** Rises smoothly from 0 at start to 1 at end. end may be less than start. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(Math.max((value - start) / (end - start), 0), 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns points at equal distances along a line, starting with its first vertex. */
export function resampleLine(line: Point[], spacing: number): Point[] {
  const points: Point[] = [];
  let offset = 0;
  for (const [from, to] of getPairs(line)) {
    const length = getDistance(from, to);
    for (; offset < length; offset += spacing)
      points.push(interpolatePoint(from, to, offset / length));
    offset -= length;
  }
  return points;
}
