import fc from "fast-check";

import { LineIndex } from "./lineIndex";
import { createPosition, testRuler } from "./testing/testBundle";

const offset = fc.integer({ min: -1000, max: 1000 });
const position = fc.tuple(offset, offset).map(([east, north]) => createPosition(east, north));
const line = fc.record({ coordinates: fc.array(position, { minLength: 2, maxLength: 6 }) });

test("the nearest line agrees with an exhaustive search", () => {
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 20 }), position, (lines, query) => {
      const distances = lines.map(({ coordinates }) =>
        testRuler.distance(query, testRuler.pointOnLine(coordinates, query).point),
      );
      const match = new LineIndex(lines, testRuler).findNearest(query, 5000);
      expect(match?.distanceMeters).toBeCloseTo(Math.min(...distances), 3);
    }),
  );
});

test("an empty index matches nothing", () => {
  expect(new LineIndex([], testRuler).findNearest(createPosition(0, 0), 100)).toBeUndefined();
});

test("a line whose bounding box contains the position can still be out of range", () => {
  const diagonal = { coordinates: [createPosition(0, 0), createPosition(1000, 1000)] };
  const index = new LineIndex([diagonal], testRuler);
  expect(index.findNearest(createPosition(900, 100), 100)).toBeUndefined();
});
