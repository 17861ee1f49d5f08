import type { Position } from "../api";
import { createLanes } from "./lanes";
import { traceComponents } from "./lineMerging";
import { layOutMarkers } from "./markerLayout";
import { findProfilePoint } from "./profilePosition";
import { createPosition, createTestBundle, testRuler } from "./testing/testBundle";
import { getTrailModel } from "./trailModel";

const bundle = createTestBundle();
const { network, chains } = getTrailModel(bundle);

function getEdgeKeys(line: Position[]): string[] {
  return line.slice(1).map((point, index) => [line[index], point].map(String).sort().join(" "));
}

test("segments of the same trails merge into one chain, also when one is reversed", () => {
  const lengths = chains.map((chain) => [
    chain.trailIds.join("+"),
    Math.round(testRuler.lineDistance(chain.coordinates)),
  ]);
  expect(lengths).toEqual([
    ["creek+ridge", 380],
    ["creek", 400],
    ["ridge", 800],
    ["meadow", 200],
  ]);
});

test("tracing draws each component as one line, with every edge and no false connector", () => {
  const lines = traceComponents(network.segments);
  expect(lines).toHaveLength(2);
  expect(new Set(lines.flatMap(getEdgeKeys))).toEqual(
    new Set(network.segments.flatMap((segment) => getEdgeKeys(segment.coordinates))),
  );
});

test("lanes keep their spacing around a corner", () => {
  const corner = [createPosition(0, 0), createPosition(0, 100), createPosition(100, 100)];
  const [left, right] = createLanes(testRuler, corner, 2, 10);
  expect(testRuler.distance(left![1]!, createPosition(-5, 105))).toBeCloseTo(0);
  expect(testRuler.distance(right![1]!, createPosition(5, 95))).toBeCloseTo(0);
});

describe("markers", () => {
  const countRidgeBlazes = (metersPerPoint: number) =>
    layOutMarkers(testRuler, chains, [], undefined, metersPerPoint).filter(
      (marker) => marker.kind === "blaze" && marker.trailIds.join() === "ridge",
    ).length;

  test("repeat more often as the map zooms in", () => {
    expect([countRidgeBlazes(8), countRidgeBlazes(1)]).toEqual([1, 5]);
  });

  test("keep a pinned lot when everything overlaps", () => {
    const markers = layOutMarkers(testRuler, chains, bundle.pois, "north-lot", 100);
    expect(markers.map((marker) => marker.id)).toEqual(["poi-north-lot"]);
  });
});

describe("the profile point", () => {
  const [creek] = bundle.trails;

  test("is interpolated between samples", () => {
    expect(findProfilePoint(network, creek!, createPosition(10, 600))).toEqual({
      distanceMeters: expect.closeTo(580, 0),
      elevationMeters: expect.closeTo(130, 0),
    });
  });

  test("is absent on another trail", () => {
    expect(findProfilePoint(network, creek!, createPosition(200, 400))).toBeUndefined();
  });
});
