import { filterFix, type Fix, type FixVerdict, INITIAL_FIX_FILTER_STATE } from "./fixFilter";
import { createFix } from "./testing/testBundle";

function getVerdicts(fixes: Fix[], delayMs = 0): FixVerdict[] {
  let state = INITIAL_FIX_FILTER_STATE;
  return fixes.map((fix) => {
    const result = filterFix(state, fix, fix.timestamp + delayMs);
    state = result.state;
    return result.verdict;
  });
}

test.each([
  { lat: 0, lng: 0 },
  { lat: NaN, lng: -75 },
  { lat: 91, lng: -75 },
])("a fix at $lat, $lng is invalid", (coordinates) => {
  expect(getVerdicts([{ ...createFix(0, 0), ...coordinates }])).toEqual(["invalid"]);
});

test("a fix is inaccurate beyond 100 m", () => {
  const fixes = [createFix(0, 0, 0, 100), createFix(0, 0, 1, 101)];
  expect(getVerdicts(fixes)).toEqual(["accepted", "inaccurate"]);
});

test("a fix that arrives more than 30 s late is cached, however often it is repeated", () => {
  expect(getVerdicts([createFix(0, 0), createFix(0, 0)], 30_001)).toEqual(["cached", "cached"]);
});

test("a fix older than the previous one is cached", () => {
  expect(getVerdicts([createFix(0, 0, 10), createFix(0, 0, 5)])).toEqual(["accepted", "cached"]);
});

test("a device clock that runs ahead costs only the first fix", () => {
  const fixes = [0, 1, 2].map((seconds) => createFix(0, seconds, seconds));
  expect(getVerdicts(fixes, 300_000)).toEqual(["cached", "accepted", "accepted"]);
});

test("a single jump is an outlier", () => {
  const fixes = [createFix(0, 0, 0), createFix(300, 0, 1), createFix(0, 2, 2)];
  expect(getVerdicts(fixes)).toEqual(["accepted", "outlier", "accepted"]);
});

test("a jump that persists is accepted on its third fix", () => {
  const fixes = [createFix(0, 0, 0), ...[1, 2, 3].map((seconds) => createFix(300, 0, seconds))];
  expect(getVerdicts(fixes)).toEqual(["accepted", "outlier", "outlier", "accepted"]);
});
