import type { PointOfInterest, Trail } from "@sassafras/shared/api";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useIsRecording } from "../../stores/walkStore";
import { sizes, spacing } from "../../theme";
import { NoticeBanners } from "../notices/NoticeBanners";
import { PackButton } from "../packs/PackButton";
import { PackPill } from "../packs/PackPill";
import { Pill, Row, Text } from "../ui";
import { ActiveWalkOptions, ActiveWalkSummary } from "../walks/ActiveWalkPanel";
import { MapKey } from "./MapKey";
import { SheetSummary } from "./MapSheet";
import { TrailLegend } from "./TrailLegend";

interface OverviewPanelProps {
  model: TrailModel;
  closedTrailIds: readonly string[];
  onSelectTrail: (trail: Trail) => void;
  onSelectPoi: (poi: PointOfInterest) => void;
}

/** The legend and everything else on the map as a list. During a walk, its figures come first. */
export const OverviewPanel = memo(function OverviewPanel({
  model,
  closedTrailIds,
  onSelectTrail,
  onSelectPoi,
}: OverviewPanelProps): ReactElement {
  const { preserve, trails } = model.bundle;
  const isRecording = useIsRecording(preserve.id);
  const isNarrow = useIsNarrowWindow();
  const isTextLarge = useIsTextLarge();
  const legend = (
    <TrailLegend trails={trails} closedTrailIds={closedTrailIds} onSelectTrail={onSelectTrail} />
  );

  return (
    <>
      <SheetSummary>
        <Row shouldWrap={isTextLarge} style={styles.header}>
          <Text
            role="heading"
            variant="name"
            numberOfLines={isTextLarge ? undefined : 2}
            style={isTextLarge ? styles.fullWidth : styles.name}
          >
            {preserve.name}
          </Text>
          {isRecording ? (
            <Pill label="Recording" tone="danger" icon="radio-button-on" />
          ) : (
            <PackPill preserveId={preserve.id} isCompact={isNarrow} />
          )}
        </Row>
        {isRecording ? <ActiveWalkSummary /> : legend}
      </SheetSummary>
      {isRecording && (
        <>
          <ActiveWalkOptions />
          {legend}
        </>
      )}
      <NoticeBanners preserveId={preserve.id} />
      <MapKey
        model={model}
        hasClosedTrails={closedTrailIds.length > 0}
        hasTrack={isRecording}
        onSelectPoi={onSelectPoi}
      />
      <PackButton preserveId={preserve.id} />
    </>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget - spacing.xs, paddingBottom: spacing.sm },
  name: { flex: 1 },
  fullWidth: { width: "100%" },
});
