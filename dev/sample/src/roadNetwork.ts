import { type CurveStyle, joinLegs, traceLegs } from "./curves";
import { getElement, getPairs, type Point } from "./geometry";
import type { Tags } from "./osmFile";
import { PointIndex } from "./pointIndex";

export type Road = { tags: Tags; points: Point[] };

/** Roads that meet at junctions, with at most one road between any two junctions. */
export class RoadNetwork {
  readonly junctions = new PointIndex();
  private readonly roads: Road[] = [];
  private readonly neighbors = new Map<Point, Set<Point>>();
  private isExcluded: (point: Point) => boolean = () => false;

  /** Returns the junction within snapDistance of point, or makes point one. */
  addJunction(point: Point, snapDistance: number): Point {
    const existing = this.junctions.findNearest(point, snapDistance);
    if (!existing) this.junctions.insert(point);
    return existing ?? point;
  }

  areAdjacent(from: Point, to: Point): boolean {
    return this.neighbors.get(from)?.has(to) ?? false;
  }

  /** Keeps every road that is added from now on out of the points for which isExcluded is true. */
  excludeArea(isExcluded: (point: Point) => boolean): void {
    this.isExcluded = isExcluded;
  }

  /** Adds a road through junctions, except where a road already joins them or the area is excluded. */
  addRoad(junctions: Point[], tags: Tags, style: CurveStyle): void {
    const distinctJunctions = [...new Set(junctions)];
    const legs = traceLegs(distinctJunctions, style);
    const runs: Point[][][] = [[]];
    getPairs(distinctJunctions).forEach(([from, to], index) => {
      const leg = getElement(legs, index);
      if (this.areAdjacent(from, to) || leg.some(this.isExcluded)) {
        runs.push([]);
        return;
      }
      getElement(runs, -1).push(leg);
      this.neighbors.set(from, (this.neighbors.get(from) ?? new Set<Point>()).add(to));
      this.neighbors.set(to, (this.neighbors.get(to) ?? new Set<Point>()).add(from));
    });
    for (const run of runs) {
      if (run.length > 0) this.roads.push({ tags, points: joinLegs(run) });
    }
  }

  /** Returns the junctions that can be reached from start, and the roads between them. */
  getComponent(start: Point): { junctions: Set<Point>; roads: Road[] } {
    const junctions = new Set([start]);
    for (const junction of junctions) {
      this.neighbors.get(junction)?.forEach((neighbor) => junctions.add(neighbor));
    }
    return {
      junctions,
      roads: this.roads.filter(({ points }) => junctions.has(getElement(points, 0))),
    };
  }
}
