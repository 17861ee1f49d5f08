import TinyQueue from "tinyqueue";

import type { Position } from "../api";
import type { LineMatch } from "./lineIndex";
import { getOppositeNode, isSegmentClosed, type Segment, type TrailNetwork } from "./network";

/** A lot farther than this from every segment has no route. */
const MAX_LOT_ACCESS_METERS = 600;
/** A lot is an area, so segments this much farther than the nearest one also reach it. */
const LOT_EXTENT_METERS = 50;
const OFF_TRAIL_COST_FACTOR = 3;
export const CLOSED_COST_FACTOR = 20;

/** The way to the destination from one end of a segment, or from a point on it. */
export interface RouteStep {
  cost: number;
  segment: Segment;
  /** Set on the last step, which leaves segment for the destination at this point. */
  exit?: LineMatch<Segment>;
}

/** The cheapest route from every node to one destination, so that a fix needs no search. */
export interface ReturnTree {
  network: TrailNetwork;
  destination: Position;
  closedTrailIds: readonly string[];
  exits: LineMatch<Segment>[];
  /** Nodes that reach the destination on open segments. */
  openSteps: Map<number, RouteStep>;
  /** Those nodes, and the nodes that reach one of them on closed segments. */
  closedSteps: Map<number, RouteStep>;
}

type QueueEntry = RouteStep & { node: number };

/** The distance along match.line from its fromNode to match.point. */
export function getOffsetMeters(network: TrailNetwork, match: LineMatch<Segment>): number {
  const head = match.line.coordinates.slice(0, match.edgeIndex + 1);
  return network.ruler.lineDistance([...head, match.point]);
}

export function getExitCost(exit: LineMatch<Segment>): number {
  return exit.distanceMeters * OFF_TRAIL_COST_FACTOR;
}

/** Dijkstra's algorithm. getCost returns undefined for a segment that must not be used. */
function findSteps(
  network: TrailNetwork,
  sources: QueueEntry[],
  getCost: (segment: Segment, nextNode: number) => number | undefined,
): Map<number, RouteStep> {
  const steps = new Map<number, RouteStep>();
  const queue = new TinyQueue(sources, (a, b) => a.cost - b.cost);
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (steps.has(entry.node)) continue;
    steps.set(entry.node, entry);
    for (const segment of network.segmentsByNode.get(entry.node) ?? []) {
      const node = getOppositeNode(segment, entry.node);
      const cost = steps.has(node) ? undefined : getCost(segment, node);
      if (cost !== undefined) queue.push({ node, segment, cost: entry.cost + cost });
    }
  }
  return steps;
}

export function buildReturnTree(
  network: TrailNetwork,
  destination: Position,
  closedTrailIds: readonly string[],
): ReturnTree {
  const isOpen = (segment: Segment): boolean => !isSegmentClosed(segment, closedTrailIds);

  const nearest = network.index.findNearest(destination, MAX_LOT_ACCESS_METERS);
  const exits = nearest
    ? network.index
        .findWithin(destination, nearest.distanceMeters + LOT_EXTENT_METERS)
        .filter((exit) => isOpen(exit.line))
    : [];
  const sources = exits.flatMap((exit): QueueEntry[] => {
    const segment = exit.line;
    const offsetMeters = getOffsetMeters(network, exit);
    const exitCost = getExitCost(exit);
    return [
      { node: segment.fromNode, segment, exit, cost: exitCost + offsetMeters },
      { node: segment.toNode, segment, exit, cost: exitCost + segment.lengthMeters - offsetMeters },
    ];
  });

  const openSteps = findSteps(network, sources, (segment) =>
    isOpen(segment) ? segment.lengthMeters : undefined,
  );
  const closedSteps = findSteps(
    network,
    closedTrailIds.length > 0 ? [...openSteps].map(([node, step]) => ({ ...step, node })) : [],
    (segment, nextNode) =>
      isOpen(segment) || openSteps.has(nextNode)
        ? undefined
        : segment.lengthMeters * CLOSED_COST_FACTOR,
  );
  return { network, destination, closedTrailIds, exits, openSteps, closedSteps };
}
