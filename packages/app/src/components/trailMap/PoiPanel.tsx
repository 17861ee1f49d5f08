import type { PointOfInterest } from "@sassafras/shared/api";
import { getDistanceMeters, type LatLng } from "@sassafras/shared/geo/distance";
import type { TrailNetwork } from "@sassafras/shared/trails/network";
import { toPosition } from "@sassafras/shared/trails/position";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDirection } from "../../domain/guidanceText";
import { POI_KIND_LABELS } from "../../domain/trailText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme";
import { Button } from "../ui";
import { SheetSummary } from "./MapSheet";
import { PanelHeader } from "./PanelHeader";
import { PoiSymbol } from "./PoiSymbol";

interface PoiPanelProps {
  network: TrailNetwork;
  poi: PointOfInterest;
  /** True for the lot that "Back to parking" leads to. */
  isTargetLot: boolean;
  userPosition: LatLng | undefined;
  onChooseLot: (lot: PointOfInterest) => void;
  onClose: () => void;
}

export function PoiPanel(props: PoiPanelProps): ReactElement {
  const { network, poi, isTargetLot, userPosition } = props;
  useAnnouncement(poi.name);
  const direction =
    userPosition &&
    formatDirection({
      distanceMeters: getDistanceMeters(userPosition, poi),
      bearingDegrees: network.ruler.bearing(toPosition(userPosition), toPosition(poi)),
    });
  const kindLabel = isTargetLot ? "Your parking" : POI_KIND_LABELS[poi.kind];

  return (
    <SheetSummary>
      <View style={styles.content}>
        <PanelHeader
          leading={<PoiSymbol kind={poi.kind} isActive />}
          title={poi.name}
          subtitle={direction ? `${kindLabel} · ${direction} of you` : kindLabel}
          onClose={props.onClose}
        />
        {poi.kind === "parking" && !isTargetLot && (
          <Button label="I parked here" icon="car-outline" onPress={() => props.onChooseLot(poi)} />
        )}
      </View>
    </SheetSummary>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.md } });
