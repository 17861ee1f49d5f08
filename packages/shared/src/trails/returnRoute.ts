import type { Position } from "../api";
import type { LineMatch } from "./lineIndex";
import { getCoordinatesFrom, getOppositeNode, isSegmentClosed, type Segment } from "./network";
import { CLOSED_COST_FACTOR, getExitCost, getOffsetMeters, type ReturnTree } from "./returnTree";

const ARRIVED_METERS = 30;
const MAX_APPROACH_METERS = 500;
/** Position error can put a segment that leads nowhere nearer than the one that the user is on. */
const APPROACH_TOLERANCE_METERS = 25;

/** The part of one segment that a route uses, in walking order. */
export interface RouteLeg {
  segment: Segment;
  coordinates: Position[];
  /** The node at which the leg starts. Undefined for the first leg. */
  startNode?: number;
}

export interface TrailRoute {
  kind: "trail";
  /** Includes the straight lines to the first leg and from the last. */
  distanceMeters: number;
  legs: RouteLeg[];
  /** The straight line from the position to the first leg. */
  approach: { distanceMeters: number; bearingDegrees: number };
  /** The length of the straight line from the last leg to the destination. */
  exitMeters: number;
  startsOnClosedTrail: boolean;
}

export type ReturnRoute =
  | TrailRoute
  | { kind: "direct"; distanceMeters: number; bearingDegrees: number }
  | { kind: "arrived"; distanceMeters: number };

/** One way to leave the starting segment: at one of its nodes, or at an exit on it. */
interface Departure {
  cost: number;
  toOffsetMeters: number;
  node?: number;
}

function findDeparture(tree: ReturnTree, start: LineMatch<Segment>): Departure | undefined {
  const segment = start.line;
  const isClosed = isSegmentClosed(segment, tree.closedTrailIds);
  const steps = isClosed ? tree.closedSteps : tree.openSteps;
  const startOffsetMeters = getOffsetMeters(tree.network, start);
  const createDeparture = (toOffsetMeters: number, onwardCost: number): Departure => ({
    toOffsetMeters,
    cost:
      Math.abs(toOffsetMeters - startOffsetMeters) * (isClosed ? CLOSED_COST_FACTOR : 1) +
      onwardCost,
  });

  const departures = tree.exits
    .filter((exit) => exit.line === segment)
    .map((exit) => createDeparture(getOffsetMeters(tree.network, exit), getExitCost(exit)));
  for (const [node, offsetMeters] of [
    [segment.fromNode, 0],
    [segment.toNode, segment.lengthMeters],
  ] as const) {
    const step = steps.get(node);
    // A step that returns along the same segment ties with the departure in that direction.
    const isReversal = step?.segment === segment && segment.fromNode !== segment.toNode;
    if (step && !isReversal) departures.push({ ...createDeparture(offsetMeters, step.cost), node });
  }
  return departures.sort((a, b) => a.cost - b.cost)[0];
}

function sliceSegment(tree: ReturnTree, segment: Segment, from: number, to: number): Position[] {
  const { ruler } = tree.network;
  const [low, high] = from <= to ? [from, to] : [to, from];
  // lineSliceAlong returns no points for an empty range.
  if (high - low < 0.01) return [ruler.along(segment.coordinates, low)];
  const coordinates = ruler.lineSliceAlong(low, high, segment.coordinates);
  return from <= to ? coordinates : coordinates.reverse();
}

function collectLegs(tree: ReturnTree, firstNode: number | undefined): RouteLeg[] {
  const legs: RouteLeg[] = [];
  let node = firstNode;
  while (node !== undefined) {
    const step = tree.openSteps.get(node) ?? tree.closedSteps.get(node);
    if (!step) break;
    const { segment, exit } = step;
    if (exit) {
      const startOffsetMeters = node === segment.fromNode ? 0 : segment.lengthMeters;
      const exitOffsetMeters = getOffsetMeters(tree.network, exit);
      const coordinates = sliceSegment(tree, segment, startOffsetMeters, exitOffsetMeters);
      return [...legs, { segment, coordinates, startNode: node }];
    }
    legs.push({ segment, coordinates: getCoordinatesFrom(segment, node), startNode: node });
    node = getOppositeNode(segment, node);
  }
  return legs;
}

function findTrailRoute(tree: ReturnTree, position: Position): TrailRoute | undefined {
  const { ruler, index } = tree.network;
  const nearest = index.findNearest(position, MAX_APPROACH_METERS);
  if (!nearest) return undefined;

  const radiusMeters = nearest.distanceMeters + APPROACH_TOLERANCE_METERS;
  for (const start of index.findWithin(position, radiusMeters)) {
    const departure = findDeparture(tree, start);
    if (!departure) continue;

    const segment = start.line;
    const startOffsetMeters = getOffsetMeters(tree.network, start);
    const coordinates = sliceSegment(tree, segment, startOffsetMeters, departure.toOffsetMeters);
    const legs = [{ segment, coordinates }, ...collectLegs(tree, departure.node)];
    const points = [position, ...legs.flatMap((leg) => leg.coordinates), tree.destination];
    return {
      kind: "trail",
      distanceMeters: ruler.lineDistance(points),
      legs,
      approach: {
        distanceMeters: start.distanceMeters,
        bearingDegrees: ruler.bearing(position, start.point),
      },
      exitMeters: ruler.lineDistance(points.slice(-2)),
      startsOnClosedTrail: isSegmentClosed(segment, tree.closedTrailIds),
    };
  }
  return undefined;
}

/**
 * The shortest route from position to the tree's destination on open trails and paths. It uses a
 * closed trail only to leave it.
 */
export function findReturnRoute(tree: ReturnTree, position: Position): ReturnRoute {
  const { ruler } = tree.network;
  const distanceMeters = ruler.distance(position, tree.destination);
  if (distanceMeters <= ARRIVED_METERS) return { kind: "arrived", distanceMeters };

  const route = findTrailRoute(tree, position);
  // Between the trail and a distant lot, a route would lead back to the trail.
  if (route && Math.max(route.approach.distanceMeters, route.exitMeters) < distanceMeters) {
    return route;
  }
  return {
    kind: "direct",
    distanceMeters,
    bearingDegrees: ruler.bearing(position, tree.destination),
  };
}
