import { type Point, REGION_HEIGHT, REGION_WIDTH } from "./geometry";
import type { PointIndex } from "./pointIndex";
import type { Random } from "./random";

/**
 * Tries attemptCount random points of the region. Those that are at least getSpacing from every
 * point of index are inserted into it and returned. A spacing of undefined rejects the point.
 */
export function scatterPoints(
  random: Random,
  index: PointIndex,
  attemptCount: number,
  getSpacing: (point: Point) => number | undefined,
): Point[] {
  const points: Point[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const point: Point = [random() * REGION_WIDTH, random() * REGION_HEIGHT];
    const spacing = getSpacing(point);
    if (spacing === undefined || index.findNearest(point, spacing)) continue;
    index.insert(point);
    points.push(point);
  }
  return points;
}
