import { findNextManeuver } from "./maneuvers";
import { findNearestOpenTrail } from "./nearestTrail";
import { buildTrailNetwork } from "./network";
import { getCompassPoint } from "./position";
import { findReturnRoute, type TrailRoute } from "./returnRoute";
import { buildReturnTree } from "./returnTree";
import { createPosition, createTestBundle, type Offset } from "./testing/testBundle";

const network = buildTrailNetwork(createTestBundle());
const MAIN_LOT: Offset = [0, 0];
const NORTH_LOT: Offset = [440, 800];

function planRoute(from: Offset, to: Offset, closedTrailIds: string[] = []) {
  const tree = buildReturnTree(network, createPosition(...to), closedTrailIds);
  const route = findReturnRoute(tree, createPosition(...from));
  const legs = route.kind === "trail" ? route.legs : [];
  return {
    route,
    trailIds: legs.map((leg) => leg.segment.trailIds.join("+")),
    maneuver: findNextManeuver(tree, legs),
  };
}

describe("the return route", () => {
  test("is the shortest, whichever way its segments were drawn", () => {
    const { route, trailIds } = planRoute([390, 810], MAIN_LOT);
    expect(trailIds).toEqual(["", "ridge", "ridge", "creek+ridge", "creek+ridge"]);
    expect(route.distanceMeters).toBeCloseTo(14 + 400 + 400 + 400, -1);
  });

  test("goes around a closed trail, and keeps a segment that it shares with an open one", () => {
    const { trailIds } = planRoute([390, 810], MAIN_LOT, ["ridge"]);
    expect(trailIds).toEqual(["", "creek", "creek+ridge", "creek+ridge"]);
  });

  test("leaves a closed trail by its nearer end", () => {
    const { route, trailIds } = planRoute([400, 700], MAIN_LOT, ["ridge"]);
    expect(trailIds.slice(0, 3)).toEqual(["ridge", "", "creek"]);
    expect((route as TrailRoute).startsOnClosedTrail).toBe(true);
  });

  test("is a straight line when only closed trails connect", () => {
    expect(planRoute([200, 1000], MAIN_LOT, ["creek", "ridge"]).route.kind).toBe("direct");
  });

  test("is a straight line, with its bearing, from a trail that does not connect", () => {
    expect(planRoute([800, 800], NORTH_LOT).route).toEqual({
      kind: "direct",
      distanceMeters: expect.closeTo(360, 0),
      bearingDegrees: expect.closeTo(-90, 0),
    });
  });

  test("leaves a segment midway for a lot beside it", () => {
    const { route, trailIds } = planRoute([0, 700], [-20, 500]);
    expect(trailIds).toEqual(["creek"]);
    expect(route.distanceMeters).toBeCloseTo(220, 0);
  });

  test("starts with the straight line to the trail", () => {
    const { approach } = planRoute([-60, 600], MAIN_LOT).route as TrailRoute;
    expect(approach.distanceMeters).toBeCloseTo(60, 0);
    expect(getCompassPoint(approach.bearingDegrees)).toBe("east");
  });

  test("does not lead back to the trail from between it and the lot", () => {
    expect(planRoute([-50, 600], [-200, 600]).route.kind).toBe("direct");
  });

  test("ends within 30 m of the lot", () => {
    expect(planRoute([0, 29], MAIN_LOT).route.kind).toBe("arrived");
  });
});

describe("the next maneuver", () => {
  test("names the turn and the trail to take", () => {
    expect(planRoute([0, 410], NORTH_LOT).maneuver).toEqual({
      direction: "left",
      trailId: "ridge",
      isSameTrail: false,
      distanceMeters: expect.closeTo(10, 0),
    });
  });

  test("announces a turn that stays on the trail, but not a bend between junctions", () => {
    expect(planRoute([400, 600], MAIN_LOT).maneuver).toEqual({
      direction: "left",
      trailId: "ridge",
      isSameTrail: true,
      distanceMeters: expect.closeTo(600, 0),
    });
  });

  test("skips a junction that the trail passes straight through", () => {
    expect(planRoute([0, 700], MAIN_LOT).maneuver).toBeUndefined();
  });

  test("has no trail when it leads onto an unblazed path", () => {
    expect(planRoute([0, 700], NORTH_LOT).maneuver).toMatchObject({
      direction: "slightRight",
      trailId: undefined,
    });
  });
});

test("the nearest trail is never a closed one", () => {
  expect(findNearestOpenTrail(network, createPosition(100, 450), ["ridge"])).toMatchObject({
    trailId: "creek",
    distanceMeters: expect.closeTo(100, 0),
  });
});
