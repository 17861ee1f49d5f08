import "./map.css";

import {
  getUserLocationLabel,
  type LatLng,
  MAP_COLORS,
  type MapViewProps,
  UserLocationDot,
} from "@sassafras/map";
import type { FileStore } from "@sassafras/stand-ins/fileStore";
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

import type { VisibleMap } from "../bridge";
import { createAccuracyFeature, createLineFeature, createPolygonFeature } from "./features";
import { MapSurface } from "./MapSurface";
import { MarkerOverlay } from "./MarkerOverlay";

interface BrowserMapOptions {
  files: FileStore;
  /** Called on a right-click. */
  onSecondaryPress: (position: LatLng) => void;
}

export interface BrowserMap {
  MapView: ComponentType<MapViewProps>;
  /** The visible map that was mounted last. Throws when none is visible. */
  getMap: () => VisibleMap;
}

/** The OpenLayers stand-in for react-native-maps. */
export function createBrowserMap({ files, onSecondaryPress }: BrowserMapOptions): BrowserMap {
  const surfaces = new Set<MapSurface>();

  function MapView(props: MapViewProps): ReactElement {
    const { ref, tiles, polygons, lines, markers = [], userLocation } = props;
    const [surface] = useState(() => new MapSurface(props, onSecondaryPress));
    const containerRef = useRef<HTMLDivElement>(null);
    const { urlTemplate, directoryUri, minNativeZoom = 0, maxNativeZoom = 0 } = tiles ?? {};

    useLayoutEffect(() => surface.setProps(props));
    useImperativeHandle(ref, () => surface.camera.handle, [surface]);

    useEffect(() => {
      surface.map.setTarget(containerRef.current ?? undefined);
      surfaces.add(surface);
      return () => {
        surfaces.delete(surface);
        surface.map.setTarget(undefined);
      };
    }, [surface]);

    useEffect(() => {
      if (!urlTemplate) return;
      return surface.addTiles({ urlTemplate, directoryUri, minNativeZoom, maxNativeZoom }, files);
    }, [surface, urlTemplate, directoryUri, minNativeZoom, maxNativeZoom]);

    useEffect(() => {
      surface.shapes.addFeatures([
        ...(polygons ?? []).map(createPolygonFeature),
        ...(lines ?? []).map(createLineFeature),
      ]);
      return () => surface.shapes.clear(true);
    }, [surface, polygons, lines]);

    useEffect(() => {
      if (userLocation) surface.accuracyCircle.addFeature(createAccuracyFeature(userLocation));
      return () => surface.accuracyCircle.clear(true);
    }, [surface, userLocation]);

    return (
      <View style={[{ backgroundColor: MAP_COLORS.ground, overflow: "hidden" }, props.style]}>
        <div
          ref={containerRef}
          className="map"
          role="group"
          aria-label={props.accessibilityLabel}
        />
        {markers.map((marker) => (
          <MarkerOverlay key={marker.id} map={surface.map} marker={marker} />
        ))}
        {userLocation && (
          <MarkerOverlay
            isTopmost
            map={surface.map}
            marker={{
              position: userLocation,
              accessibilityLabel: getUserLocationLabel(userLocation),
              content: <UserLocationDot {...userLocation} />,
            }}
          />
        )}
      </View>
    );
  }

  function getMap(): VisibleMap {
    const visibleMap = [...surfaces].flatMap((surface) => surface.getVisibleMap() ?? []).at(-1);
    if (!visibleMap) throw new Error("No map is visible");
    return visibleMap;
  }

  return { MapView, getMap };
}
