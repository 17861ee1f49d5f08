import type CheapRuler from "cheap-ruler";

import type { Position } from "../api";
import { getCoordinatesFrom } from "./network";
import type { RouteLeg } from "./returnRoute";
import type { ReturnTree } from "./returnTree";

/** Bearings are measured over this distance, so that a kink at a junction is not a turn. */
const BEARING_BASELINE_METERS = 15;
/** Shorter legs are connectors inside one junction. */
const MIN_LEG_METERS = 8;
const STRAIGHT_DEGREES = 25;
const SLIGHT_DEGREES = 55;

export type TurnDirection = "straight" | "slightLeft" | "left" | "slightRight" | "right";

export interface Maneuver {
  direction: TurnDirection;
  /** The trail to follow after the junction. Undefined for an unblazed path. */
  trailId: string | undefined;
  /** True when the user is already on that trail. */
  isSameTrail: boolean;
  /** Along the route, from the start of its first leg. */
  distanceMeters: number;
}

function getInitialBearing(ruler: CheapRuler, line: Position[]): number {
  return ruler.bearing(ruler.along(line, 0), ruler.along(line, BEARING_BASELINE_METERS));
}

/** In [-180, 180), positive to the right. */
function getTurnDegrees(fromBearing: number, toBearing: number): number {
  return ((((toBearing - fromBearing) % 360) + 540) % 360) - 180;
}

function classifyTurn(turnDegrees: number): TurnDirection {
  if (Math.abs(turnDegrees) < STRAIGHT_DEGREES) return "straight";
  if (Math.abs(turnDegrees) < SLIGHT_DEGREES) return turnDegrees < 0 ? "slightLeft" : "slightRight";
  return turnDegrees < 0 ? "left" : "right";
}

/** Of the open trails on the first of legs, the one that the route follows the farthest. */
export function getFollowedTrailId(
  legs: readonly RouteLeg[],
  closedTrailIds: readonly string[],
): string | undefined {
  let trailIds = legs[0]?.segment.trailIds.filter((id) => !closedTrailIds.includes(id)) ?? [];
  for (const { segment } of legs) {
    const continuingIds = trailIds.filter((id) => segment.trailIds.includes(id));
    if (continuingIds.length === 0) break;
    trailIds = continuingIds;
  }
  return trailIds[0];
}

/** backward and outgoing both start at the junction. */
function getTurnDirection(
  ruler: CheapRuler,
  backward: Position[],
  outgoing: Position[],
): TurnDirection {
  const incomingBearing = getInitialBearing(ruler, backward) + 180;
  return classifyTurn(getTurnDegrees(incomingBearing, getInitialBearing(ruler, outgoing)));
}

/** Blazes lead through a slight turn; an unblazed path has nothing to mark it. */
function isObviousTurn(direction: TurnDirection, isBlazed: boolean): boolean {
  if (direction === "straight") return true;
  return isBlazed && (direction === "slightLeft" || direction === "slightRight");
}

/** The first junction of legs at which the user changes trails or turns. */
export function findNextManeuver(
  { network, closedTrailIds }: ReturnTree,
  legs: readonly RouteLeg[],
): Maneuver | undefined {
  const { ruler, segmentsByNode } = network;
  const majorLegs = legs.filter(
    (leg, index) => index === 0 || ruler.lineDistance(leg.coordinates) >= MIN_LEG_METERS,
  );
  const currentTrailId = getFollowedTrailId(majorLegs, closedTrailIds);

  for (const [index, incoming] of majorLegs.entries()) {
    const outgoing = majorLegs[index + 1];
    if (!outgoing) break;
    const outgoingIndex = legs.indexOf(outgoing);
    const nodes = legs
      .slice(legs.indexOf(incoming) + 1, outgoingIndex + 1)
      .flatMap((leg) => leg.startNode ?? []);
    const isJunction = nodes.some((node) => (segmentsByNode.get(node)?.length ?? 0) > 2);

    // The whole segment is used, since the first leg can be too short to have a bearing.
    const backward = getCoordinatesFrom(incoming.segment, nodes[0] ?? incoming.segment.toNode);
    const direction = getTurnDirection(ruler, backward, outgoing.coordinates);
    const trailId =
      outgoing.segment.trailIds.find((id) => id === currentTrailId) ??
      getFollowedTrailId(majorLegs.slice(index + 1), closedTrailIds);
    const isSameTrail = trailId === currentTrailId;
    if (isSameTrail && (!isJunction || isObviousTurn(direction, trailId !== undefined))) continue;

    const distanceMeters = ruler.lineDistance(
      legs.slice(0, outgoingIndex).flatMap((leg) => leg.coordinates),
    );
    return { direction, trailId, isSameTrail, distanceMeters };
  }
  return undefined;
}
