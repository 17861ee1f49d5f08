import alea from "alea";

import type { Fix } from "./fixFilter";
import { formatGpx } from "./gpx";
import { buildTrailNetwork } from "./network";
import { simulateWalk } from "./testing/simulation";
import {
  createFix,
  createPosition,
  createTestBundle,
  type Offset,
  START_TIME,
  testRuler,
} from "./testing/testBundle";
import {
  getTrackMeters,
  INITIAL_TRACK_RECORDER_STATE,
  recordFix,
  restoreTrackRecorder,
  splitIntoSections,
  type TrackPoint,
} from "./track";
import { decodeTrackFile, encodeTrackPoint, TRACK_FILE_HEADER } from "./trackFile";
import { findTrailsWalked } from "./trailsWalked";

function recordFixes(fixes: Fix[], initialState = INITIAL_TRACK_RECORDER_STATE): TrackPoint[] {
  let state = initialState;
  return fixes.flatMap((fix) => {
    const result = recordFix(state, fix);
    state = result.state;
    return result.point ?? [];
  });
}

function recordNoisyWalk(...offsets: Offset[]): TrackPoint[] {
  const path = offsets.map((offset) => createPosition(...offset));
  const options = { noiseMeters: 10, correlation: 0, startTime: START_TIME, getRandom: alea(1) };
  return recordFixes(simulateWalk(testRuler, path, options));
}

describe("recording", () => {
  test("measures a walk with 10 m of noise to within 8%", () => {
    const meters = getTrackMeters(recordNoisyWalk([0, 0], [0, 1000], [1000, 1000]));
    expect(Math.abs(meters - 2000)).toBeLessThan(160);
  });

  test("adds nothing while the user stands still", () => {
    const fixes = Array.from({ length: 600 }, (_, seconds) =>
      createFix(seconds % 2 ? 4 : -4, 0, seconds, 8),
    );
    expect(getTrackMeters(recordFixes(fixes))).toBe(0);
  });

  test("does not count a loss of signal as a straight line", () => {
    const points = recordFixes([createFix(0, 0, 0), createFix(0, 250, 200)]);
    expect(splitIntoSections(points)).toHaveLength(2);
    expect(getTrackMeters(points)).toBe(0);
  });

  test("counts sparse fixes that are close together", () => {
    const points = recordFixes([createFix(0, 0, 0), createFix(0, 80, 90)]);
    expect(getTrackMeters(points)).toBeCloseTo(80, 0);
  });

  test.each([
    { north: 80, seconds: 50, isGap: true },
    { north: 10, seconds: 90, isGap: true },
    { north: 20, seconds: 15, isGap: false },
  ])("after a restart, $north m in $seconds s is a gap: $isGap", ({ north, seconds, isGap }) => {
    const state = restoreTrackRecorder(recordFixes([createFix(0, 0)]));
    expect(recordFixes([createFix(0, north, seconds)], state)[0]?.startsSection).toBe(isGap);
  });

  test("skips fixes that are less accurate than 50 m", () => {
    expect(recordFixes([createFix(0, 0, 0, 51)])).toEqual([]);
  });
});

describe("trails walked", () => {
  const bundle = createTestBundle();
  const findTrails = (...offsets: Offset[]) =>
    findTrailsWalked(buildTrailNetwork(bundle), bundle.trails, recordNoisyWalk(...offsets));

  test("leave out a trail that only shares the way", () => {
    expect(findTrails([0, 20], [0, 800])).toEqual(["creek"]);
  });

  test("include each trail that was followed alone", () => {
    expect(findTrails([0, 800], [0, 400], [400, 400])).toEqual(["creek", "ridge"]);
  });

  test("leave out a trail that was crossed", () => {
    expect(findTrails([-200, 600], [200, 600])).toEqual([]);
  });
});

const first = { lat: 40.1, lng: -75.4, timestamp: START_TIME, startsSection: true };
const second = { lat: 40.2, lng: -75.5, timestamp: START_TIME + 1000, startsSection: true };

describe("a track file", () => {
  test("loses only the record whose write was cut short", () => {
    const partialRecord = encodeTrackPoint(second).slice(0, -1);
    const text =
      TRACK_FILE_HEADER + encodeTrackPoint(first) + partialRecord + encodeTrackPoint(second);
    expect(decodeTrackFile(text)).toEqual([first, second]);
  });

  test("of another version is refused", () => {
    expect(() => decodeTrackFile("sassafras-track 2")).toThrow('expected "sassafras-track 1"');
  });
});

describe("GPX", () => {
  test("has one trkseg for each section", () => {
    const gpx = formatGpx("Walk", [first, second]);
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
    expect(gpx).toContain(
      '<trkpt lat="40.100000" lon="-75.400000"><time>2027-05-01T14:00:00.000Z</time></trkpt>',
    );
  });

  test("escapes the name", () => {
    expect(formatGpx("Oak & <Ash>", [])).toContain("<name>Oak &#38; &#60;Ash&#62;</name>");
  });
});
