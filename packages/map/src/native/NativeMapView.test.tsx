import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { PixelRatio, Platform, Text } from "react-native";

import type { MapHandle, MapLine, MapViewProps } from "../types";
import { NativeMapView } from "./NativeMapView";

const mockCommands = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  redraw: jest.fn(),
};
const mockRenderPolyline = jest.fn();
const mockMount = jest.fn();

jest.mock("react-native-maps", () => {
  const { createElement, useEffect, useImperativeHandle } = require("react");
  const createMock = (testID: string) =>
    function NativeComponent({ ref, ...props }: Record<string, unknown>) {
      useImperativeHandle(ref, () => mockCommands, []);
      useEffect(() => void mockMount(testID, props.strokeColor), []); // eslint-disable-line react-hooks/exhaustive-deps
      if (testID === "Polyline") mockRenderPolyline();
      return createElement("View", { ...props, testID });
    };
  const names = ["UrlTile", "Polyline", "Polygon", "Marker", "Circle"];
  return {
    __esModule: true,
    default: createMock("MapView"),
    ...Object.fromEntries(names.map((name) => [name, createMock(name)])),
  };
});

const isIos = Platform.OS === "ios";
const position = { lat: 39.83, lng: -75.56 };
const coordinate = { latitude: 39.83, longitude: -75.56 };
const onlineTiles = {
  urlTemplate: "https://example.org/{z}/{x}/{y}.png",
  minNativeZoom: 12,
  maxNativeZoom: 17,
};
const packTiles = { ...onlineTiles, directoryUri: "file:///My%20Documents/packs/oak/" };
const userLocation = { ...position, accuracyMeters: 12, headingDegrees: 90 };

function createLine(color: string, dashPattern?: number[]): MapLine {
  return { id: color, color, width: 4, dashPattern, coordinates: [position, position] };
}

function renderMap(props: Partial<MapViewProps> = {}) {
  const createMap = (changes: Partial<MapViewProps>) => (
    <NativeMapView
      accessibilityLabel="Map"
      tiles={onlineTiles}
      initialBounds={{ south: 39.82, west: -75.57, north: 39.84, east: -75.55 }}
      minZoom={12}
      maxZoom={19}
      {...props}
      {...changes}
    />
  );
  render(createMap({}));
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
  return {
    update(changes: Partial<MapViewProps>) {
      jest.clearAllMocks();
      screen.rerender(createMap(changes));
    },
  };
}

const getProps = (testId: string) => screen.getByTestId(testId).props;
const getMountedColors = () => mockMount.mock.calls.map(([, color]) => color);

beforeEach(() => jest.clearAllMocks());

describe("tiles", () => {
  test("online tiles replace the vendor's base map", () => {
    renderMap();
    expect(getProps("MapView").mapType).toBe(isIos ? "standard" : "none");
    expect(getProps("UrlTile")).toEqual({
      testID: "UrlTile",
      urlTemplate: onlineTiles.urlTemplate,
      tileSize: 512,
      maximumNativeZ: 17,
      maximumZ: 20,
      shouldReplaceMapContent: true,
      zIndex: -1,
    });
  });

  test("a pack is read offline from a decoded path without a scheme", () => {
    renderMap({ tiles: packTiles });
    expect(getProps("UrlTile")).toMatchObject({
      tileCachePath: "/My Documents/packs/oak",
      offlineMode: true,
      minimumZ: 12,
    });
  });

  test("with no tiles, the ground is plain and nothing is requested", () => {
    renderMap({ tiles: null });
    expect(getProps("Polygon").fillColor).toBe("#f3f1e8");
    expect(screen.queryAllByTestId("UrlTile").map(({ props }) => props)).toMatchObject(
      isIos ? [{ offlineMode: true, maximumNativeZ: 20, shouldReplaceMapContent: true }] : [],
    );
  });

  test("another tile source mounts a new map at the user's camera", () => {
    const map = renderMap();
    const region = { latitude: 40, longitude: -75, latitudeDelta: 0.02, longitudeDelta: 0.01 };
    fireEvent(screen.getByTestId("MapView"), "regionChangeComplete", region);
    map.update({ tiles: packTiles });
    expect(mockMount).toHaveBeenCalledWith("MapView", undefined);
    expect(getProps("MapView").initialRegion).toMatchObject({
      longitude: expect.closeTo(-75, 6),
      longitudeDelta: expect.closeTo(0.01, 6),
    });
  });
});

describe("lines", () => {
  const [red, green, blue] = [createLine("red"), createLine("green"), createLine("blue")];

  test("a new fix and heading re-render no line", () => {
    const map = renderMap({ lines: [red, green], userLocation });
    map.update({
      lines: [red, green],
      userLocation: { ...userLocation, lat: 39.831, headingDegrees: 180 },
    });
    expect(getProps("Circle").center.latitude).toBe(39.831);
    expect(mockRenderPolyline).not.toHaveBeenCalled();
  });

  test("a changed line stays under the later lines", () => {
    const map = renderMap({ lines: [red, green, blue] });
    map.update({ lines: [red, { ...green, width: 8 }, blue] });
    expect(getMountedColors()).toEqual(isIos ? ["green", "blue"] : []);
    expect(screen.getAllByTestId("Polyline").map(({ props }) => props.zIndex)).toEqual([1, 2, 3]);
  });

  test("dashes have butt caps and the platform's unit", () => {
    renderMap({ lines: [createLine("gray", [6, 4])] });
    const scale = isIos ? 1 : PixelRatio.get();
    expect(getProps("Polyline")).toMatchObject({
      lineCap: "butt",
      lineDashPattern: [6 * scale, 4 * scale],
    });
  });
});

describe("markers", () => {
  test("a new heading renews Android's bitmap of the dot", () => {
    const map = renderMap({ userLocation });
    map.update({ userLocation: { ...userLocation, headingDegrees: 180 } });
    expect(mockCommands.redraw).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  test("a new position alone renews no bitmap", () => {
    const map = renderMap({ userLocation });
    map.update({ userLocation: { ...userLocation, lat: 39.831 } });
    expect(mockCommands.redraw).not.toHaveBeenCalled();
  });
});

describe("camera", () => {
  test("a request made before the native map is ready applies when it is", () => {
    const ref = createRef<MapHandle>();
    renderMap({ ref });
    act(() => ref.current!.centerOn({ lat: 40, lng: -75 }, 16));
    fireEvent(screen.getByTestId("MapView"), "mapReady");
    const center = expect.objectContaining({ latitude: expect.closeTo(40, 4) });
    expect(mockCommands.animateToRegion.mock.calls).toEqual(isIos ? [[center, 0]] : []);
    expect(mockCommands.setCamera.mock.calls).toEqual(isIos ? [] : [[{ center, zoom: 16 }]]);
  });

  test("a request made after the native map is ready is animated", () => {
    const ref = createRef<MapHandle>();
    renderMap({ ref });
    fireEvent(screen.getByTestId("MapView"), "mapReady");
    act(() => ref.current!.centerOn({ lat: 40, lng: -75 }, 16));
    const command = isIos ? mockCommands.animateToRegion : mockCommands.animateCamera;
    expect(command.mock.lastCall[1]).toEqual(isIos ? 350 : { duration: 350 });
  });

  test("an empty region is not a viewport", () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });
    const region = { ...coordinate, latitudeDelta: 0, longitudeDelta: 0 };
    fireEvent(screen.getByTestId("MapView"), "regionChangeComplete", region);
    expect(onViewportChange).not.toHaveBeenCalled();
  });

  test("the viewport's zoom is on the standard grid", () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });
    const longitudeDelta = (360 * 390) / (256 * 2 ** 15);
    const region = { ...coordinate, latitudeDelta: 0.03, longitudeDelta };
    fireEvent(screen.getByTestId("MapView"), "regionChangeComplete", region);
    expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(15);
  });

  test("the zoom is limited in the platform's terms", () => {
    renderMap();
    const cameraZoomRange = {
      minCenterCoordinateDistance: expect.closeTo(361, 0),
      maxCenterCoordinateDistance: expect.closeTo(46_200, -3),
    };
    expect(getProps("MapView")).toMatchObject(
      isIos ? { cameraZoomRange } : { minZoomLevel: 12, maxZoomLevel: 19 },
    );
  });

  test("one drag reports one pan", () => {
    const onPan = jest.fn();
    renderMap({ onPan });
    fireEvent(screen.getByTestId("MapView"), "panDrag");
    fireEvent(screen.getByTestId("MapView"), "panDrag");
    expect(onPan).toHaveBeenCalledTimes(1);
  });
});

describe("presses", () => {
  const marker = { id: "a", position, content: <Text>P</Text>, accessibilityLabel: "Parking" };

  test("a marker's press is not also a press on the map", () => {
    const [onPress, onMarkerPress] = [jest.fn(), jest.fn()];
    renderMap({ onPress, markers: [{ ...marker, onPress: onMarkerPress }] });
    const event = { nativeEvent: { action: "marker-press", coordinate } };
    fireEvent.press(screen.getByTestId("Marker"), event);
    fireEvent.press(screen.getByTestId("MapView"), event);
    expect(onMarkerPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
  });

  test("a marker without onPress passes its press to the map", () => {
    const onPress = jest.fn();
    renderMap({ onPress, markers: [marker] });
    fireEvent.press(screen.getByTestId("Marker"));
    expect(onPress).toHaveBeenCalledWith(position);
  });
});
