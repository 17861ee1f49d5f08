import { createTestBundle } from "../trails/testing/testBundle";
import { METERS_PER_MILE } from "../units/format";
import { findNearby } from "./nearby";

const ORIGIN = { lat: 40, lng: -75 };
const METERS_PER_DEGREE = 111_195.08;

function findNearbyIds(distancesMiles: number[]) {
  const bundles = distancesMiles.map((miles) => {
    const bundle = createTestBundle();
    const lat = ORIGIN.lat + (miles * METERS_PER_MILE) / METERS_PER_DEGREE;
    return { ...bundle, preserve: { ...bundle.preserve, id: String(miles), lat, lng: ORIGIN.lng } };
  });
  const { results, isWithinRadius } = findNearby(bundles, ORIGIN);
  return { ids: results.map(({ bundle }) => bundle.preserve.id), isWithinRadius };
}

test("nearby preserves are sorted by distance", () => {
  expect(findNearbyIds([30, 5, 12])).toEqual({ ids: ["5", "12", "30"], isWithinRadius: true });
});

test("a preserve that reads 40.0 mi is nearby, and one that reads 40.1 mi is not", () => {
  expect(findNearbyIds([40, 40.04, 40.06]).ids).toEqual(["40", "40.04"]);
});

test("with none within 40 miles, the nearest five are listed", () => {
  expect(findNearbyIds([90, 41, 80, 50, 70, 60])).toEqual({
    ids: ["41", "50", "60", "70", "80"],
    isWithinRadius: false,
  });
});
