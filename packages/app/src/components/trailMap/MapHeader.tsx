import type { Closures } from "@sassafras/shared/trails/notices";
import { ARRIVAL_MARGIN_METERS } from "@sassafras/shared/trails/parking";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDaylight } from "../../hooks/useDaylight";
import type { TrailPosition } from "../../hooks/useTrailPosition";
import type { WalkBack } from "../../hooks/useWalkBack";
import { sizes, spacing } from "../../theme";
import { BackButton, Row } from "../ui";
import { DaylightPill } from "./DaylightPill";
import { PositionBanner } from "./PositionBanner";
import {
  OffTrailBanner,
  PreserveClosureBanner,
  TrackSaveBanner,
  TurnBackBanner,
} from "./WarningBanners";

interface MapHeaderProps {
  model: TrailModel;
  closures: Closures;
  trailPosition: TrailPosition;
  walkBack: WalkBack | undefined;
  onHeightChange: (height: number) => void;
}

/** What floats over the top of the map: the back button, the daylight left, and every warning. */
export function MapHeader(props: MapHeaderProps): ReactElement {
  const { model, closures, trailPosition, walkBack } = props;
  const { location, tracking, position } = trailPosition;
  const { preserve } = model.bundle;
  const insets = useSafeAreaInsets();
  const { daylight, now } = useDaylight(preserve);
  const isOffTrail = position !== undefined && tracking.offTrail.isOffTrail;
  const isVisiting = isOffTrail || (position?.metersOutside ?? Infinity) <= ARRIVAL_MARGIN_METERS;

  return (
    <View
      style={styles.header}
      onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
    >
      <Row style={[styles.bar, { marginTop: insets.top + spacing.sm }]}>
        <BackButton isFloating />
        <DaylightPill daylight={daylight} now={now} />
        <View style={styles.spacer} />
      </Row>
      {isOffTrail && (
        <OffTrailBanner
          model={model}
          closedTrailIds={closures.closedTrailIds}
          position={position.fix}
        />
      )}
      {isVisiting && walkBack && (
        <TurnBackBanner daylight={daylight} now={now} walkBack={walkBack} />
      )}
      <PositionBanner preserve={preserve} location={location} tracking={tracking} />
      {closures.preserveClosure && (
        <PreserveClosureBanner closure={closures.preserveClosure} now={now} />
      )}
      <TrackSaveBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  bar: { justifyContent: "space-between", pointerEvents: "box-none" },
  // Centers the pill where there is room.
  spacer: { width: sizes.touchTarget, flexShrink: 1 },
});
