import { getCameraForBounds, getCameraForPosition, getViewport } from "./camera";
import { CameraController } from "./cameraController";

const size = { width: 400, height: 800 };
const bounds = { south: 39.8, west: -75.6, north: 39.82, east: -75.5 };
const position = { lat: 40, lng: -75 };

describe("camera geometry", () => {
  test("wide bounds fill the width of the view", () => {
    const viewport = getViewport(getCameraForBounds(bounds, size), size);
    expect(viewport.bounds.west).toBeCloseTo(bounds.west, 6);
    expect(viewport.bounds.east).toBeCloseTo(bounds.east, 6);
  });

  test("bottom padding centers a position in the uncovered half", () => {
    const padding = { top: 0, right: 0, bottom: 400, left: 0 };
    const { north, south } = getViewport(getCameraForPosition(position, 15, padding), size).bounds;
    expect((north - position.lat) / (north - south)).toBeCloseTo(0.25, 3);
  });

  test("bounds that are one point get a finite zoom", () => {
    const point = { south: 40, north: 40, west: -75, east: -75 };
    expect(getCameraForBounds(point, size).zoom).toBe(18);
  });
});

describe("CameraController", () => {
  const createController = () =>
    new CameraController({ initialBounds: bounds, minZoom: 10, maxZoom: 16 });

  test("a request made before layout applies at layout", () => {
    const controller = createController();
    controller.handle.centerOn(position, 14);
    controller.setSize(size);
    expect(controller.getCamera()).toEqual({
      center: { lat: expect.closeTo(40), lng: expect.closeTo(-75) },
      zoom: 14,
    });
  });

  test("centering without a zoom keeps the user's zoom", () => {
    const controller = createController();
    controller.setSize(size);
    controller.reportCameraAtRest({ center: position, zoom: 15.5 });
    controller.handle.centerOn(position);
    expect(controller.getCamera()?.zoom).toBe(15.5);
  });

  test("a requested zoom is limited to maxZoom", () => {
    const controller = createController();
    controller.setSize(size);
    controller.handle.centerOn(position, 20);
    expect(controller.getCamera()?.zoom).toBe(16);
  });

  test("a resize after a gesture leaves the camera where the user put it", () => {
    const controller = createController();
    controller.setSize(size);
    controller.reportGesture();
    controller.reportCameraAtRest({ center: position, zoom: 15 });
    controller.setSize({ width: 400, height: 500 });
    expect(controller.getCamera()).toEqual({ center: position, zoom: 15 });
  });
});
