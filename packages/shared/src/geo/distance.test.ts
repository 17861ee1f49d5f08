import { getDistanceMeters } from "./distance";

test("a degree of latitude is a 360th of the Earth's circumference", () => {
  expect(getDistanceMeters({ lat: 40, lng: -75 }, { lat: 41, lng: -75 })).toBeCloseTo(111_195, 0);
});

test("a long distance follows the great circle", () => {
  const overThePole = getDistanceMeters({ lat: 60, lng: 0 }, { lat: 60, lng: 180 });

  expect(overThePole).toBeCloseTo(60 * 111_195.08, -1);
});
