import { memo, type ReactElement, useEffect, useMemo, useRef } from "react";
import { Platform, View } from "react-native";
import { Circle, type MapMarker as NativeMarker, Marker } from "react-native-maps";

import { MAP_COLORS } from "../colors";
import type { LatLng, MapMarker, UserLocation } from "../types";
import { getUserLocationLabel, UserLocationDot } from "../UserLocationDot";
import { toNativeLatLng } from "./coordinates";

/** Android's default anchor is the bottom edge. iOS always centers the view. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Above the zIndex of every line. */
const MARKER_Z_INDEX = 100_000;
const USER_LOCATION_Z_INDEX = 200_000;

interface MarkerOverlayProps {
  marker: Omit<MapMarker, "id">;
  zIndex?: number;
  /** A native marker consumes its press, so one without onPress reports it here. */
  onMapPress: (position: LatLng) => void;
}

export const MarkerOverlay = memo(function MarkerOverlay(props: MarkerOverlayProps): ReactElement {
  const { marker, zIndex = MARKER_Z_INDEX, onMapPress } = props;
  const { position, content, accessibilityLabel, onPress } = marker;
  const markerRef = useRef<NativeMarker>(null);

  // Android shows a bitmap of content, and renews it only when the marker's own size changes.
  useEffect(() => {
    if (Platform.OS === "android") markerRef.current?.redraw();
  }, [content]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toNativeLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      stopPropagation
      onPress={() => (onPress ? onPress() : onMapPress(position))}
    >
      <View
        accessible
        collapsable={false}
        role={onPress ? "button" : "img"}
        aria-label={accessibilityLabel}
      >
        {content}
      </View>
    </Marker>
  );
});

export function UserLocationOverlay(props: {
  userLocation: UserLocation;
  onMapPress: (position: LatLng) => void;
}): ReactElement {
  const { lat, lng, accuracyMeters, headingDegrees, label } = props.userLocation;
  // The dot rotates its own cone, because Apple Maps ignores a marker's rotation.
  const content = useMemo(
    () => <UserLocationDot headingDegrees={headingDegrees} label={label} />,
    [headingDegrees, label],
  );
  return (
    <>
      <AccuracyCircle lat={lat} lng={lng} accuracyMeters={accuracyMeters} />
      <MarkerOverlay
        zIndex={USER_LOCATION_Z_INDEX}
        onMapPress={props.onMapPress}
        marker={{
          position: { lat, lng },
          accessibilityLabel: getUserLocationLabel({ label }),
          content,
        }}
      />
    </>
  );
}

const AccuracyCircle = memo(function AccuracyCircle(
  props: LatLng & { accuracyMeters: number },
): ReactElement {
  return (
    <Circle
      center={toNativeLatLng(props)}
      radius={props.accuracyMeters}
      fillColor={MAP_COLORS.accuracyFill}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={MARKER_Z_INDEX - 1}
    />
  );
});
