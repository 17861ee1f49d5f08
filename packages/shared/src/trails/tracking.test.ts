import alea from "alea";

import type { Fix } from "./fixFilter";
import { simulateWalk } from "./testing/simulation";
import {
  createFix,
  createPosition,
  createTestBundle,
  type Offset,
  START_TIME,
  testRuler,
} from "./testing/testBundle";
import { INITIAL_TRACKING_STATE, type TrackingState, updateTracking } from "./tracking";
import { getTrailModel } from "./trailModel";

const model = getTrailModel(createTestBundle());
const SEEDS = [1, 2, 3, 4, 5];

function trackFixes(fixes: Fix[], trackedModel = model): TrackingState[] {
  let state = INITIAL_TRACKING_STATE;
  return fixes.map((fix) => (state = updateTracking(state, trackedModel, fix, fix.timestamp)));
}

/** One fix a second for each [east, north, durationSeconds, accuracyMeters]. */
function createStops(...stops: [number, number, number, number?][]): Fix[] {
  return stops
    .flatMap((stop) => Array.from({ length: stop[2] }, () => stop))
    .map(([east, north, , accuracyMeters], seconds) =>
      createFix(east, north, seconds, accuracyMeters),
    );
}

function simulateNoisyWalk(offsets: Offset[], seed: number, correlation: number): Fix[] {
  const path = offsets.map((offset) => createPosition(...offset));
  const options = { noiseMeters: 10, correlation, startTime: START_TIME, getRandom: alea(seed) };
  return simulateWalk(testRuler, path, options);
}

const hasWarning = (state: TrackingState | undefined) => state?.offTrail.isOffTrail;

describe("position", () => {
  test("is never snapped to a trail", () => {
    const fix = createFix(8, 600);
    expect(trackFixes([fix])[0]?.position?.fix).toEqual(fix);
  });

  test("is hidden while accuracy is worse than 100 m", () => {
    const states = trackFixes(createStops([0, 600, 1], [0, 600, 1, 150], [0, 600, 1]));
    expect(states.map((state) => state.isInaccurate)).toEqual([false, true, false]);
  });

  test.each([
    { east: 0, expected: 0 },
    { east: 2990, expected: 1990 },
    { east: 3010, expected: Infinity },
  ])("at $east m east is $expected m outside the boundary", ({ east, expected }) => {
    const [state] = trackFixes([createFix(east, 500)]);
    expect(Math.round(state!.position!.metersOutside)).toBe(expected);
  });
});

describe("the off-trail warning", () => {
  test.each([0, 0.9])("is never raised by 10 m of noise with correlation %d", (correlation) => {
    // prettier-ignore
    const path: Offset[] = [[0, 20], [0, 400], [400, 400], [400, 800], [200, 1000], [0, 800]];
    const states = SEEDS.flatMap((seed) => trackFixes(simulateNoisyWalk(path, seed, correlation)));
    expect(states.filter(hasWarning)).toEqual([]);
  });

  test.each(SEEDS)("is raised within 20 s of a 60 m departure, with seed %d", (seed) => {
    // prettier-ignore
    const path: Offset[] = [[0, 500], [0, 600], [-60, 600], [-60, 626]];
    expect(hasWarning(trackFixes(simulateNoisyWalk(path, seed, 0)).at(-1))).toBe(true);
  });

  test("needs several fixes over 6 s", () => {
    const warnings = trackFixes(createStops([-60, 600, 7])).map(hasWarning);
    expect(warnings.indexOf(true)).toBe(6);
  });

  test("ignores inaccurate fixes", () => {
    expect(trackFixes(createStops([-200, 600, 30, 50])).some(hasWarning)).toBe(false);
  });

  test("stays until the user is back within 25 m", () => {
    const states = trackFixes(createStops([-50, 600, 10], [-30, 600, 10], [-10, 600, 10]));
    expect([states[19], states[29]].map(hasWarning)).toEqual([true, false]);
  });

  test("is not raised in a parking lot", () => {
    expect(trackFixes(createStops([0, -60, 30])).some(hasWarning)).toBe(false);
  });

  test("is not raised for a neighbor who has not been on a trail", () => {
    expect(trackFixes(createStops([-600, 600, 30])).some(hasWarning)).toBe(false);
  });

  test("continues for a visitor who strays across the boundary", () => {
    const states = trackFixes(createStops([0, 600, 5], [-600, 600, 30]));
    expect(hasWarning(states.at(-1))).toBe(true);
  });

  test("is not raised in a preserve without trails", () => {
    const emptyModel = getTrailModel({ ...createTestBundle(), trails: [], network: [] });
    expect(trackFixes(createStops([0, 600, 30]), emptyModel).some(hasWarning)).toBe(false);
  });
});
