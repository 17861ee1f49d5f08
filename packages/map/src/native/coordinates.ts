import type { LatLng as NativeLatLng, Region } from "react-native-maps";

import { type Camera, getMetersPerPoint, getViewport, getZoomForSpan, type Size } from "../camera";
import type { LatLng } from "../types";

/** MapKit's camera has a vertical field of view of 30 degrees. */
const CAMERA_DISTANCE_PER_VISIBLE_METER = 1 / (2 * Math.tan(Math.PI / 12));

export function toNativeLatLng({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

export function toLatLng({ latitude, longitude }: NativeLatLng): LatLng {
  return { lat: latitude, lng: longitude };
}

/** A region, because MapKit ignores the zoom of a react-native-maps camera. */
export function toRegion(camera: Camera, size: Size): Region {
  const { south, west, north, east } = getViewport(camera, size).bounds;
  return {
    latitude: (south + north) / 2,
    longitude: camera.center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toCamera(region: Region, size: Size): Camera {
  return { center: toLatLng(region), zoom: getZoomForSpan(region.longitudeDelta, size.width) };
}

/** The MapKit camera distance, in meters, at which a view of size has zoom. */
export function getCameraDistance(lat: number, zoom: number, size: Size): number {
  return getMetersPerPoint(lat, zoom) * size.height * CAMERA_DISTANCE_PER_VISIBLE_METER;
}
