import { memo, type ReactElement } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polygon, Polyline } from "react-native-maps";

import type { MapLine, MapPolygon, MapViewProps } from "../types";
import { toNativeLatLng } from "./coordinates";
import { getPrefixKeys } from "./prefixKeys";

export const PolygonOverlay = memo(function PolygonOverlay(props: {
  polygon: MapPolygon;
}): ReactElement {
  const [outerRing = [], ...holes] = props.polygon.rings.map((ring) => ring.map(toNativeLatLng));
  return (
    <Polygon
      coordinates={outerRing}
      holes={holes}
      fillColor={props.polygon.fillColor}
      strokeColor="transparent"
      strokeWidth={0}
    />
  );
});

const LineOverlay = memo(function LineOverlay(props: {
  line: MapLine;
  zIndex: number;
}): ReactElement {
  const { coordinates, color, width, dashPattern } = props.line;
  // Android measures dashes in pixels, and draws them as dots when the cap is round.
  const dashScale = Platform.OS === "android" ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={coordinates.map(toNativeLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashPattern?.map((length) => length * dashScale)}
      lineCap={dashPattern ? "butt" : "round"}
      lineJoin="round"
      zIndex={props.zIndex}
    />
  );
});

/**
 * Polygons, then lines, drawn in array order. Android orders them by zIndex. iOS draws in insertion
 * order and reinserts an updated overlay, so there a change also remounts every later shape.
 */
export const ShapeOverlays = memo(function ShapeOverlays({
  polygons = [],
  lines = [],
}: Pick<MapViewProps, "polygons" | "lines">): ReactElement {
  const shapes = [...polygons, ...lines];
  const keys = Platform.OS === "ios" ? getPrefixKeys(shapes) : shapes.map(({ id }) => id);
  return (
    <>
      {polygons.map((polygon, index) => (
        <PolygonOverlay key={keys[index]} polygon={polygon} />
      ))}
      {lines.map((line, index) => (
        <LineOverlay key={keys[polygons.length + index]} line={line} zIndex={index + 1} />
      ))}
    </>
  );
});
