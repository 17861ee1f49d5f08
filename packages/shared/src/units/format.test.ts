import {
  formatBytes,
  formatCount,
  formatDuration,
  formatMiles,
  formatShortDistance,
  METERS_PER_FOOT,
  METERS_PER_MILE,
} from "./format";

test.each([
  [8.349, "8.3 mi"],
  [8.351, "8.4 mi"],
  [39.96, "40.0 mi"],
  [0, "0.0 mi"],
])("%d miles reads %s", (miles, expected) => {
  expect(formatMiles(miles * METERS_PER_MILE)).toBe(expected);
});

test.each([
  [994, "990 ft"],
  [996, "0.2 mi"],
])("a short distance of %d feet reads %s", (feet, expected) => {
  expect(formatShortDistance(feet * METERS_PER_FOOT)).toBe(expected);
});

test.each([
  [5, "1 min"],
  [3590, "1 h"],
  [3900, "1 h 5 min"],
])("%d seconds reads %s", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [999_000, "999 KB"],
  [999_001, "1.0 MB"],
])("%d bytes reads %s", (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});

test.each([
  [1, "1 acre"],
  [1703.2, "1,703 acres"],
])("a count of %d reads %s", (count, expected) => {
  expect(formatCount(count, "acre")).toBe(expected);
});
