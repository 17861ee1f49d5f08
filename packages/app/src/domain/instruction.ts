import type { Trail } from "@sassafras/shared/api";
import {
  findNextManeuver,
  getFollowedTrailId,
  type TurnDirection,
} from "@sassafras/shared/trails/maneuvers";
import type { ReturnRoute, TrailRoute } from "@sassafras/shared/trails/returnRoute";
import type { ReturnTree } from "@sassafras/shared/trails/returnTree";
import { formatShortDistance } from "@sassafras/shared/units/format";

import { findTrail, formatDirection, formatManeuver } from "./guidanceText";

const NO_BREAK_SPACE = "\u00a0";
/** Nearer than this, the user counts as on the route. */
const ON_ROUTE_METERS = 30;
/** A shorter straight line at the end of a route only crosses the lot. */
const LOT_RADIUS_METERS = 75;

export interface Instruction {
  text: string;
  /** The part of text that a screen reader announces. It stays the same as distances count down. */
  announcement: string;
  symbol:
    | { kind: "turn"; direction: TurnDirection }
    | { kind: "bearing"; degrees: number }
    | { kind: "arrived" };
  /** The trail to follow next. */
  trail?: Trail;
  caution?: string;
}

function getCaution({ startsOnClosedTrail, exitMeters }: TrailRoute): string | undefined {
  if (startsOnClosedTrail) return "You are on a closed trail. This route leads you off it.";
  if (exitMeters <= LOT_RADIUS_METERS) return undefined;
  return `The last ${formatShortDistance(exitMeters)} is a straight line, not a trail.`;
}

function getTrailInstruction(
  tree: ReturnTree,
  route: TrailRoute,
  trails: readonly Trail[],
  lotName: string,
): Instruction {
  const currentTrail = findTrail(trails, getFollowedTrailId(route.legs, tree.closedTrailIds));
  const currentName = currentTrail?.name ?? (route.startsOnClosedTrail ? "the trail" : "the path");
  if (route.approach.distanceMeters > ON_ROUTE_METERS) {
    return {
      text: `Head ${formatDirection(route.approach)} to ${currentName}`,
      announcement: `Head back to ${currentName}`,
      symbol: { kind: "bearing", degrees: route.approach.bearingDegrees },
      trail: currentTrail,
    };
  }

  const caution = getCaution(route);
  const maneuver = findNextManeuver(tree, route.legs);
  if (!maneuver) {
    const text = `Follow ${currentName} to ${lotName}`;
    const symbol = { kind: "turn", direction: "straight" } as const;
    return { text, announcement: text, symbol, trail: currentTrail, caution };
  }
  const turn = formatManeuver(maneuver, trails);
  return {
    text: `${turn}, ${formatShortDistance(maneuver.distanceMeters).replace(" ", NO_BREAK_SPACE)}`,
    announcement: turn,
    symbol: { kind: "turn", direction: maneuver.direction },
    trail: findTrail(trails, maneuver.trailId),
    caution,
  };
}

/** What to do next on the way back to the lot named lotName. */
export function getInstruction(
  tree: ReturnTree,
  route: ReturnRoute,
  trails: readonly Trail[],
  lotName: string,
): Instruction {
  switch (route.kind) {
    case "trail":
      return getTrailInstruction(tree, route, trails, lotName);
    case "direct":
      return {
        text: `${lotName} is ${formatDirection(route)}`,
        announcement: `No open trail leads to ${lotName} from here`,
        symbol: { kind: "bearing", degrees: route.bearingDegrees },
        caution:
          "No open trail connects from here. The dashed line is a straight line, not a trail.",
      };
    case "arrived": {
      const text = `You are at ${lotName}`;
      return { text, announcement: text, symbol: { kind: "arrived" } };
    }
  }
}
