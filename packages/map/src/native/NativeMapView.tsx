import {
  type ReactElement,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { type LayoutChangeEvent, Platform, StyleSheet, View } from "react-native";
import MapView, {
  type Details,
  type MapViewProps as NativeProps,
  type Region,
} from "react-native-maps";

import { type Camera, getCameraForBounds, type Size } from "../camera";
import { CameraController } from "../cameraController";
import { MAP_COLORS } from "../colors";
import type { Bounds, LatLng, MapPolygon, MapViewProps } from "../types";
import { getCameraDistance, toCamera, toLatLng, toNativeLatLng, toRegion } from "./coordinates";
import { MarkerOverlay, UserLocationOverlay } from "./MarkerOverlays";
import { PolygonOverlay, ShapeOverlays } from "./ShapeOverlays";
import { EmptyTileOverlay, TileOverlay } from "./TileOverlay";

const ANIMATION_DURATION_MS = 350;
const GROUND_MARGIN_DEGREES = 20;

/** Covers the grid that both platforms draw where they have no tiles. */
function createGround({ south, west, north, east }: Bounds): MapPolygon {
  const margin = GROUND_MARGIN_DEGREES;
  const ring = [
    { lat: south - margin, lng: west - margin },
    { lat: north + margin, lng: west - margin },
    { lat: north + margin, lng: east + margin },
    { lat: south - margin, lng: east + margin },
  ];
  return { id: "ground", rings: [ring], fillColor: MAP_COLORS.ground };
}

function getPlatformProps(props: MapViewProps, size: Size): NativeProps {
  const { minZoom, maxZoom, initialBounds } = props;
  if (Platform.OS === "android") {
    return { mapType: "none", minZoomLevel: minZoom, maxZoomLevel: maxZoom };
  }
  const lat = (initialBounds.south + initialBounds.north) / 2;
  return {
    mapType: "standard",
    cameraZoomRange: {
      minCenterCoordinateDistance: getCameraDistance(lat, maxZoom, size),
      maxCenterCoordinateDistance: getCameraDistance(lat, minZoom, size),
    },
  };
}

function moveCamera(mapView: MapView, camera: Camera, size: Size, isAnimated: boolean): void {
  if (Platform.OS === "ios") {
    mapView.animateToRegion(toRegion(camera, size), isAnimated ? ANIMATION_DURATION_MS : 0);
    return;
  }
  // On Android, a region throws until Google's view has a size. A camera needs no size.
  const nativeCamera = { center: toNativeLatLng(camera.center), zoom: camera.zoom };
  if (isAnimated) mapView.animateCamera(nativeCamera, { duration: ANIMATION_DURATION_MS });
  else mapView.setCamera(nativeCamera);
}

/** The map on react-native-maps. It draws only the given tiles, never the vendor's base map. */
export function NativeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { tiles, markers = [], userLocation, isInteractive = true } = props;
  const [size, setSize] = useState<Size | null>(null);
  const [ground] = useState(() => createGround(props.initialBounds));
  const [mapView, setMapView] = useState<MapView | null>(null);
  const [camera] = useState(() => new CameraController(props));
  const onPressRef = useRef(props.onPress);
  const isDraggingRef = useRef(false);

  useImperativeHandle(ref, () => camera.handle, [camera]);
  useLayoutEffect(() => {
    camera.setProps(props);
    onPressRef.current = props.onPress;
  });
  const handlePress = useCallback((position: LatLng) => onPressRef.current?.(position), []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    const nextSize = { width: layout.width, height: layout.height };
    camera.setSize(nextSize);
    setSize(nextSize);
  }

  function handleMapReady(): void {
    camera.attachView((target, viewSize, isAnimated) => {
      if (mapView) moveCamera(mapView, target, viewSize, isAnimated);
      // iOS reports no region until it has started rendering.
      if (!isAnimated) camera.reportCameraAtRest(target);
    });
  }

  function handlePanDrag(): void {
    if (isDraggingRef.current) return;
    isDraggingRef.current = true;
    camera.reportGesture();
    props.onPan?.();
  }

  function handleRegionChangeComplete(region: Region, details?: Details): void {
    isDraggingRef.current = false;
    // A pinch or a double tap is a gesture without a drag.
    if (details?.isGesture) camera.reportGesture();
    // A native view without a size reports an empty region, whose zoom is infinite.
    if (size && region.longitudeDelta > 0) camera.reportCameraAtRest(toCamera(region, size));
  }

  return (
    <View
      style={[styles.container, props.style]}
      pointerEvents={isInteractive ? "auto" : "none"}
      onLayout={handleLayout}
    >
      {size && (
        <MapView
          // Android keeps a tile overlay's first mode, so another source needs a new map.
          key={JSON.stringify(tiles)}
          ref={setMapView}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={props.accessibilityLabel}
          initialRegion={toRegion(
            camera.getCamera() ?? getCameraForBounds(props.initialBounds, size),
            size,
          )}
          {...getPlatformProps(props, size)}
          userInterfaceStyle="light"
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          showsCompass={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={handleMapReady}
          onPanDrag={handlePanDrag}
          onRegionChangeComplete={handleRegionChangeComplete}
          onPress={({ nativeEvent }) => {
            if (nativeEvent.action !== "marker-press")
              handlePress(toLatLng(nativeEvent.coordinate));
          }}
        >
          {tiles ? <TileOverlay {...tiles} /> : <EmptyTileOverlay />}
          {!tiles && <PolygonOverlay polygon={ground} />}
          <ShapeOverlays polygons={props.polygons} lines={props.lines} />
          {markers.map((marker) => (
            <MarkerOverlay key={marker.id} marker={marker} onMapPress={handlePress} />
          ))}
          {userLocation && (
            <UserLocationOverlay userLocation={userLocation} onMapPress={handlePress} />
          )}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", backgroundColor: MAP_COLORS.ground },
});
