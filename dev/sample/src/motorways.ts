import { traceCurve } from "./curves";
import { getElement, interpolatePoint, type Point } from "./geometry";
import type { OsmFeature } from "./osmFile";
import { PointIndex } from "./pointIndex";
import type { NumberedRoadSource } from "./sources";
import { findNearestTown, resolveWaypoint, type Town } from "./towns";

const VERTEX_SPACING_METERS = 150;
const VERTICES_BETWEEN_INTERCHANGES = 50;
const RAMP_VERTEX_OFFSET = 4;
const MAX_RAMP_METERS = 1100;
const METERS_PER_MILE = 1609.344;

/** Returns motorways, which pass over other roads and join their junctions only by ramps. */
export function createMotorways(
  motorways: NumberedRoadSource[],
  towns: Town[],
  junctions: Point[],
): OsmFeature[] {
  const junctionIndex = new PointIndex(junctions);
  const sharedWaypoints = new PointIndex();
  const addWaypoint = (point: Point): Point => {
    const existing = sharedWaypoints.findNearest(point, 1);
    if (existing) return existing;
    // A copy, because a town's own point is a place node and can be a junction of other roads.
    const waypoint: Point = [...point];
    sharedWaypoints.insert(waypoint);
    return waypoint;
  };

  return motorways.flatMap(({ name, ref, through }): OsmFeature[] => {
    const waypoints = through.map((waypoint) => addWaypoint(resolveWaypoint(waypoint, towns)));
    const points = traceCurve(waypoints, {
      spacing: VERTEX_SPACING_METERS,
      amplitude: 500,
      wavelength: 9000,
    });
    const features: OsmFeature[] = [
      {
        type: "line",
        tags: { highway: "motorway", name, ref, maxspeed: "65 mph", oneway: "no" },
        points,
      },
    ];
    for (
      let index = RAMP_VERTEX_OFFSET;
      index < points.length - RAMP_VERTEX_OFFSET;
      index += VERTICES_BETWEEN_INTERCHANGES
    ) {
      const junction = junctionIndex.findNearest(getElement(points, index), MAX_RAMP_METERS);
      if (!junction) continue;
      const exit = { ref, junction, destination: findNearestTown(towns, junction).name };
      features.push(...createInterchange(points, index, exit));
    }
    return features;
  });
}

/** Returns an exit ramp and an entrance ramp on each side of the vertex of motorway at index. */
function createInterchange(
  motorway: Point[],
  index: number,
  { ref, junction, destination }: { ref: string; junction: Point; destination: string },
): OsmFeature[] {
  const center = getElement(motorway, index);
  const exitNumber = String(Math.ceil((index * VERTEX_SPACING_METERS) / METERS_PER_MILE));
  return [-RAMP_VERTEX_OFFSET, RAMP_VERTEX_OFFSET].flatMap((offset): OsmFeature[] => {
    const start = getElement(motorway, index + offset);
    const bend = interpolatePoint(interpolatePoint(start, center, 0.6), junction, 0.25);
    const ramp = traceCurve([start, bend, junction], { spacing: 60, amplitude: 0, wavelength: 1 });
    const entrance = [
      junction,
      ...ramp
        .slice(1, -1)
        .reverse()
        .map((point): Point => [...point]),
      start,
    ];
    const tags = { highway: "motorway_link", oneway: "yes" };
    return [
      { type: "node", tags: { highway: "motorway_junction", ref: exitNumber }, point: start },
      { type: "line", tags: { ...tags, destination }, points: ramp },
      { type: "line", tags: { ...tags, "destination:ref": ref }, points: entrance },
    ];
  });
}
