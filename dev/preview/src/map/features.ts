import {
  type LatLng,
  MAP_COLORS,
  type MapLine,
  type MapPolygon,
  type UserLocation,
} from "@sassafras/map";
import type { Coordinate } from "ol/coordinate";
import Feature from "ol/Feature";
import type Geometry from "ol/geom/Geometry";
import LineString from "ol/geom/LineString";
import Polygon, { circular } from "ol/geom/Polygon";
import { fromLonLat, toLonLat } from "ol/proj";
import Fill from "ol/style/Fill";
import Stroke from "ol/style/Stroke";
import Style from "ol/style/Style";

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return fromLonLat([lng, lat]);
}

export function toLatLng(coordinate: Coordinate): LatLng {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat, lng };
}

function createFeature(geometry: Geometry, style: Style): Feature {
  const feature = new Feature(geometry);
  feature.setStyle(style);
  return feature;
}

export function createPolygonFeature({ rings, fillColor }: MapPolygon): Feature {
  const geometry = new Polygon(rings.map((ring) => ring.map(toCoordinate)));
  return createFeature(geometry, new Style({ fill: new Fill({ color: fillColor }), zIndex: -1 }));
}

export function createLineFeature(line: MapLine, zIndex: number): Feature {
  const stroke = new Stroke({
    color: line.color,
    width: line.width,
    lineDash: line.dashPattern,
    lineCap: line.dashPattern ? "butt" : "round",
  });
  const geometry = new LineString(line.coordinates.map(toCoordinate));
  return createFeature(geometry, new Style({ stroke, zIndex }));
}

export function createAccuracyFeature({ lat, lng, accuracyMeters }: UserLocation): Feature {
  const geometry = circular([lng, lat], accuracyMeters, 64).transform("EPSG:4326", "EPSG:3857");
  return createFeature(geometry, new Style({ fill: new Fill({ color: MAP_COLORS.accuracyFill }) }));
}
