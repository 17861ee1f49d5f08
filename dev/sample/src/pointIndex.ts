import RBush, { type BBox } from "rbush";

import { findNearestPoint, getDistance, type Point } from "./geometry";

/** A spatial index that accepts insertions between queries. */
export class PointIndex extends RBush<Point> {
  constructor(points: Point[] = []) {
    super();
    this.load(points);
  }

  override toBBox([x, y]: Point): BBox {
    return { minX: x, minY: y, maxX: x, maxY: y };
  }

  override compareMinX(a: Point, b: Point): number {
    return a[0] - b[0];
  }

  override compareMinY(a: Point, b: Point): number {
    return a[1] - b[1];
  }

  findNearest(target: Point, maxDistance: number): Point | undefined {
    const [x, y] = target;
    const candidates = this.search({
      minX: x - maxDistance,
      minY: y - maxDistance,
      maxX: x + maxDistance,
      maxY: y + maxDistance,
    }).filter((point) => getDistance(point, target) <= maxDistance);
    return candidates.length > 0 ? findNearestPoint(candidates, target) : undefined;
  }
}
