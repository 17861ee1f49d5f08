import {
  type Camera,
  clampZoom,
  getCameraForBounds,
  getCameraForPosition,
  getUserLocationLabel,
  getViewport,
  type MapViewProps,
  type Viewport,
} from "@sassafras/map";
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Pressable, Text, View } from "react-native";

const MAP_SIZE = { width: 390, height: 844 };

export interface MountedMap {
  /** The latest props: call `props.onPress(position)` or `props.onPan()` to act as the user. */
  props: MapViewProps;
  viewport: Viewport;
  /** Moves the camera, as the user's gesture does. */
  setCamera: (camera: Camera) => void;
}

export interface PlainMapStandIn {
  MapView: ComponentType<MapViewProps>;
  /** The most recently mounted map. Throws when none is mounted. */
  getMap: () => MountedMap;
}

/** A map for Jest, which renders markers as buttons and draws nothing else. */
export function createPlainMapStandIn(): PlainMapStandIn {
  const mountedMaps = new Set<{ current: MountedMap | null }>();

  function MapView(props: MapViewProps): ReactElement {
    const { ref, initialBounds, padding, markers = [], userLocation } = props;
    const [camera, setCamera] = useState(() =>
      getCameraForBounds(initialBounds, MAP_SIZE, padding, props),
    );
    const viewport = getViewport(camera, MAP_SIZE);

    useImperativeHandle(ref, () => ({
      fitBounds: (bounds, fitPadding = padding) =>
        setCamera(getCameraForBounds(bounds, MAP_SIZE, fitPadding, props)),
      centerOn: (position, zoom = camera.zoom) =>
        setCamera(getCameraForPosition(position, clampZoom(zoom, props), padding)),
    }));

    const reportViewport = useEffectEvent(() => props.onViewportChange?.(viewport));
    useEffect(() => reportViewport(), [camera.center.lat, camera.center.lng, camera.zoom]);

    const mountedMapRef = useRef<MountedMap>(null);
    useImperativeHandle(mountedMapRef, () => ({ props, viewport, setCamera }));
    useEffect(() => {
      mountedMaps.add(mountedMapRef);
      return () => void mountedMaps.delete(mountedMapRef);
    }, []);

    return (
      <View aria-label={props.accessibilityLabel} style={props.style}>
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            role={marker.onPress ? "button" : "img"}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.content}
          </Pressable>
        ))}
        {userLocation && (
          <View accessible role="img" aria-label={getUserLocationLabel(userLocation)}>
            <Text>{userLocation.label}</Text>
          </View>
        )}
      </View>
    );
  }

  function getMap(): MountedMap {
    const map = [...mountedMaps].at(-1)?.current;
    if (!map) throw new Error("No map is mounted");
    return map;
  }

  return { MapView, getMap };
}
