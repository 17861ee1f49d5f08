import type { Bounds } from "@sassafras/shared/geo/bounds";
import type { LatLng } from "@sassafras/shared/geo/distance";
import type { ReactElement, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type { Bounds, LatLng };

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** 512 px PNG tiles on the standard grid, each covering 256 points. */
export interface TileSource {
  /** Absolute URL with {z}, {x} and {y}. Never requested when directoryUri is set. */
  urlTemplate: string;
  /** file:// URI of a directory of {z}/{x}/{y} files, which have no extension. */
  directoryUri?: string;
  minNativeZoom: number;
  /** Tiles of this zoom are scaled up at higher zooms. */
  maxNativeZoom: number;
}

export interface MapLine {
  id: string;
  coordinates: LatLng[];
  color: string;
  /** In points. */
  width: number;
  /** Alternating dash and gap lengths, in points. */
  dashPattern?: number[];
}

export interface MapPolygon {
  id: string;
  /** The outer ring, then its holes. */
  rings: LatLng[][];
  fillColor: string;
}

export interface MapMarker {
  id: string;
  position: LatLng;
  /** Drawn centered on position. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface UserLocation extends LatLng {
  accuracyMeters: number;
  /** Degrees clockwise from north. Null hides the heading. */
  headingDegrees: number | null;
  /** Shown beside the dot. */
  label?: string;
}

export interface Viewport {
  bounds: Bounds;
  /** Zoom on the standard grid of 256-point tiles. */
  zoom: number;
}

export interface MapHandle {
  fitBounds: (bounds: Bounds, padding?: EdgeInsets) => void;
  /** Keeps the current zoom when zoom is omitted. */
  centerOn: (position: LatLng, zoom?: number) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  /** Null draws a plain ground. */
  tiles: TileSource | null;
  initialBounds: Bounds;
  /** The edges that other views cover. Fitting and centering use the remaining area. */
  padding?: EdgeInsets;
  minZoom: number;
  maxZoom: number;
  /** False makes the map a still picture. Defaults to true. */
  isInteractive?: boolean;
  polygons?: MapPolygon[];
  /** Later lines draw over earlier ones. A line re-renders only when its object changes. */
  lines?: MapLine[];
  markers?: MapMarker[];
  userLocation?: UserLocation | null;
  onPress?: (position: LatLng) => void;
  /** Called when the user starts to drag the map. */
  onPan?: () => void;
  /** Called once the map is laid out, and whenever the camera comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  style?: StyleProp<ViewStyle>;
}
