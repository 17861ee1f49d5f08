import { createRectangle } from "./geometry";
import { Raster } from "./raster";

test("a cone falls linearly from its peak to 0 at its radius", () => {
  const raster = new Raster(1000);
  raster.addCone([10_000, 10_000], 4000);
  expect([10_000, 11_500, 14_000].map((x) => raster.getValue([x, 10_000]))).toEqual([1, 0.625, 0]);
});

test("a ring inside another is a hole", () => {
  const raster = new Raster(1000);
  raster.fillRings([9000, 3000].map((size) => createRectangle([10_000, 10_000], 0, size, size)));
  expect([10_000, 13_000, 16_000].map((x) => raster.getValue([x, 10_000]))).toEqual([0, 1, 0]);
});

test("a ring that extends past the region fills the part inside it", () => {
  const raster = new Raster(1000);
  raster.fillRings([createRectangle([0, 0], 0, 9000, 9000)]);
  expect([-2000, 2000, 6000].map((x) => raster.getValue([x, 2000]))).toEqual([0, 1, 0]);
});
