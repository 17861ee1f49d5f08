import type { MapHandle } from "@sassafras/map";
import { getBounds, padBounds } from "@sassafras/shared/geo/bounds";
import { findNearby } from "@sassafras/shared/preserves/nearby";
import { router } from "expo-router";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getAdapters } from "../adapters/registry";
import { FeedNotice } from "../components/mapHome/FeedNotice";
import { LocationNotice } from "../components/mapHome/LocationNotice";
import { NearbyPanel } from "../components/mapHome/NearbyPanel";
import { PinCard } from "../components/mapHome/PinCard";
import { getRegionBounds, RegionMap } from "../components/mapHome/RegionMap";
import { Chip, IconButton, OfflinePill, OverlayStatusBar, Row } from "../components/ui";
import { ZipField } from "../components/zip/ZipField";
import { useAndroidBack } from "../hooks/useAndroidBack";
import { useIsScreenActive } from "../hooks/useIsScreenActive";
import { useLocation } from "../hooks/useLocation";
import { useBundles } from "../stores/feedStore";
import { sizes, spacing } from "../theme";

/** The height of the zip field and the row of chips, at the default text size. */
const CONTROLS_HEIGHT = 112;
/** Keeps a whole pin, and not only its center, clear of the controls and the list. */
const PIN_MARGIN = 28;
const NEARBY_MARGIN_METERS = 2000;
const USER_ZOOM = 10;

export function MapHomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const bundles = useBundles();
  const preserves = useMemo(() => bundles.map(({ preserve }) => preserve), [bundles]);
  const { status, fix, isApproximate, requestPermission } = useLocation();
  const isScreenActive = useIsScreenActive();
  const mapRef = useRef<MapHandle>(null);
  const zipFieldRef = useRef<TextInput>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isNearbyRequested, setIsNearbyRequested] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const selectedPreserve = preserves.find(({ id }) => id === selectedId);
  const nearbyOrigin = isNearbyRequested && bundles.length > 0 ? fix : null;
  const isNearbyVisible = nearbyOrigin !== null && !selectedPreserve;
  const padding = useMemo(
    () => ({
      top: insets.top + CONTROLS_HEIGHT * fontScale,
      right: 0,
      bottom: footerHeight,
      left: 0,
    }),
    [insets.top, fontScale, footerHeight],
  );

  const offerZipSearch = useEffectEvent(() => {
    if (!isScreenActive) return;
    mapRef.current?.fitBounds(getRegionBounds(preserves));
    zipFieldRef.current?.focus();
  });
  const isDenied = status === "denied";
  useEffect(() => {
    if (isDenied) offerZipSearch();
  }, [isDenied]);

  const showNearbyOnMap = useEffectEvent(() => {
    if (!nearbyOrigin) return;
    const positions = findNearby(bundles, nearbyOrigin).results.map(
      ({ bundle }) => bundle.preserve,
    );
    const bounds = padBounds(getBounds([nearbyOrigin, ...positions]), NEARBY_MARGIN_METERS);
    mapRef.current?.fitBounds(bounds, {
      top: padding.top + PIN_MARGIN,
      right: PIN_MARGIN,
      bottom: padding.bottom + PIN_MARGIN,
      left: PIN_MARGIN,
    });
  });
  // Runs again once the panel is measured, so that it covers no pin.
  useEffect(() => {
    if (isNearbyVisible) showNearbyOnMap();
  }, [isNearbyVisible, footerHeight]);

  const selectPreserve = useCallback((preserveId: string | null) => {
    Keyboard.dismiss();
    if (preserveId) getAdapters().haptics.play("selection");
    else setIsNearbyRequested(false);
    setSelectedId(preserveId);
  }, []);

  useAndroidBack(selectedPreserve !== undefined || isNearbyRequested, () =>
    selectedPreserve ? setSelectedId(null) : setIsNearbyRequested(false),
  );

  function showNearby(): void {
    requestPermission();
    selectPreserve(null);
    setIsNearbyRequested(true);
  }

  return (
    <View style={styles.screen}>
      <OverlayStatusBar style="dark" />
      <RegionMap
        mapRef={mapRef}
        preserves={preserves}
        selectedId={selectedId}
        padding={padding}
        userLocation={
          fix && { ...fix, accuracyMeters: fix.accuracyMeters ?? 0, headingDegrees: null }
        }
        onSelect={selectPreserve}
        onPan={Keyboard.dismiss}
      />
      <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <ZipField
          ref={zipFieldRef}
          isFloating
          onZipFound={(zip) => router.navigate(`/zip/${zip}`)}
        />
        <Row shouldWrap style={styles.chips}>
          <Chip
            label="Near me"
            icon="navigate"
            variant={isNearbyVisible ? "filled" : "floating"}
            onPress={showNearby}
          />
          <Chip
            label="Browse by name"
            icon="list"
            variant="floating"
            onPress={() => router.navigate("/browse")}
          />
          <OfflinePill />
        </Row>
      </View>
      {fix && !isNearbyVisible && (
        <IconButton
          icon="locate-outline"
          variant="floating"
          accessibilityLabel="Center on my position"
          onPress={() => mapRef.current?.centerOn(fix, USER_ZOOM)}
          style={[styles.recenter, { bottom: footerHeight + spacing.lg }]}
        />
      )}
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={styles.footer}
      >
        {!selectedPreserve &&
          !isNearbyVisible &&
          (isNearbyRequested && !fix ? <LocationNotice status={status} /> : <FeedNotice />)}
        {selectedPreserve && <PinCard preserve={selectedPreserve} />}
        {isNearbyVisible && (
          <NearbyPanel
            bundles={bundles}
            origin={nearbyOrigin}
            isApproximate={isApproximate}
            onClose={() => setIsNearbyRequested(false)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  chips: { minHeight: sizes.touchTarget, rowGap: 0, pointerEvents: "box-none" },
  recenter: { position: "absolute", right: spacing.lg },
  footer: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});
