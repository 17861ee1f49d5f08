import { RADIANS_PER_DEGREE } from "@sassafras/shared/geo/distance";

import type { Bounds, EdgeInsets, LatLng, Viewport } from "./types";

const TILE_SIZE_POINTS = 256;
const EARTH_CIRCUMFERENCE_METERS = 40_075_017;
/** Limits the zoom for bounds that are a single point. */
const MAX_FIT_ZOOM = 18;

export const NO_PADDING: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export interface Camera {
  /** The position at the center of the whole view, whatever its padding. */
  center: LatLng;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Web Mercator, in points at zoom 0, with y increasing southward. */
function projectPosition({ lat, lng }: LatLng): { x: number; y: number } {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (lng / 360 + 0.5) * TILE_SIZE_POINTS,
    y: (0.5 - mercatorY / (2 * Math.PI)) * TILE_SIZE_POINTS,
  };
}

function unprojectPoint(x: number, y: number): LatLng {
  const mercatorY = (0.5 - y / TILE_SIZE_POINTS) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / TILE_SIZE_POINTS - 0.5) * 360,
  };
}

function offsetPosition(position: LatLng, offsetX: number, offsetY: number, zoom: number): LatLng {
  const { x, y } = projectPosition(position);
  return unprojectPoint(x + offsetX / 2 ** zoom, y + offsetY / 2 ** zoom);
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  const circumferenceMeters = EARTH_CIRCUMFERENCE_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return circumferenceMeters / (TILE_SIZE_POINTS * 2 ** zoom);
}

/** The zoom at which lngSpan degrees fill width points. */
export function getZoomForSpan(lngSpan: number, width: number): number {
  return Math.log2((360 * width) / (lngSpan * TILE_SIZE_POINTS));
}

/** The camera that shows position at the center of the area inside padding. */
export function getCameraForPosition(position: LatLng, zoom: number, padding = NO_PADDING): Camera {
  const offsetX = (padding.right - padding.left) / 2;
  const offsetY = (padding.bottom - padding.top) / 2;
  return { center: offsetPosition(position, offsetX, offsetY, zoom), zoom };
}

/** The closest camera within zoomRange that shows bounds in the area inside padding. */
export function getCameraForBounds(
  bounds: Bounds,
  size: Size,
  padding = NO_PADDING,
  zoomRange = { minZoom: 0, maxZoom: MAX_FIT_ZOOM },
): Camera {
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southEast = projectPosition({ lat: bounds.south, lng: bounds.east });
  const scale = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (southEast.x - northWest.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (southEast.y - northWest.y),
  );
  const zoom = clampZoom(Math.min(Math.log2(scale), MAX_FIT_ZOOM), zoomRange);
  const center = unprojectPoint((northWest.x + southEast.x) / 2, (northWest.y + southEast.y) / 2);
  return getCameraForPosition(center, zoom, padding);
}

export function clampZoom(zoom: number, range: { minZoom: number; maxZoom: number }): number {
  return Math.min(range.maxZoom, Math.max(range.minZoom, zoom));
}

export function getViewport({ center, zoom }: Camera, { width, height }: Size): Viewport {
  const northWest = offsetPosition(center, -width / 2, -height / 2, zoom);
  const southEast = offsetPosition(center, width / 2, height / 2, zoom);
  return {
    bounds: {
      north: northWest.lat,
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
    },
    zoom,
  };
}
