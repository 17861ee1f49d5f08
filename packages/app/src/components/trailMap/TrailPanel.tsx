import type { Difficulty, Trail } from "@sassafras/shared/api";
import type { LatLng } from "@sassafras/shared/geo/distance";
import type { TrailNetwork } from "@sassafras/shared/trails/network";
import { toPosition } from "@sassafras/shared/trails/position";
import { findProfilePoint } from "@sassafras/shared/trails/profilePosition";
import { estimateWalkingSeconds } from "@sassafras/shared/trails/walkingTime";
import { formatDuration, formatFeet } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DIFFICULTY_LABELS, formatTrailLength, getColorName } from "../../domain/trailText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing, type Tone } from "../../theme";
import { NoticeBanners } from "../notices/NoticeBanners";
import { Chip, Icon, Pill, Row, type Stat, StatRow, Text } from "../ui";
import { ElevationProfile } from "./ElevationProfile";
import { SheetSummary } from "./MapSheet";
import { PanelHeader } from "./PanelHeader";
import { TrailBlaze } from "./TrailBlaze";

const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  easy: "success",
  moderate: "warning",
  hard: "danger",
};

interface TrailPanelProps {
  network: TrailNetwork;
  trail: Trail;
  /** Every trail at the place that was tapped, including trail. */
  offeredTrails: readonly Trail[];
  userPosition: LatLng | undefined;
  onChoose: (trail: Trail) => void;
  onClose: () => void;
}

function getStats(trail: Trail): Stat[] {
  const climbMeters = trail.elevation?.climbMeters;
  const seconds = estimateWalkingSeconds(trail.lengthKm * 1000, climbMeters);
  return [
    { value: formatTrailLength(trail), label: "length" },
    ...(climbMeters === undefined ? [] : [{ value: formatFeet(climbMeters), label: "climb" }]),
    { value: formatDuration(seconds), label: "walking time" },
  ];
}

export function TrailPanel(props: TrailPanelProps): ReactElement {
  const { network, trail, offeredTrails, userPosition } = props;
  const profile = trail.elevation?.profile ?? [];
  useAnnouncement(trail.name);

  return (
    <SheetSummary>
      <View style={styles.content}>
        <PanelHeader
          leading={<TrailBlaze trail={trail} size={34} />}
          title={trail.name}
          subtitle={[`${getColorName(trail.colorHex)} blazes`, trail.surface]
            .filter(Boolean)
            .join(" · ")}
          trailing={
            <Pill
              label={DIFFICULTY_LABELS[trail.difficulty]}
              tone={DIFFICULTY_TONES[trail.difficulty]}
            />
          }
          onClose={props.onClose}
        />
        {offeredTrails.length > 1 && (
          <View role="group" aria-label="Trails here" style={styles.offers}>
            {offeredTrails.map((offered) => (
              <Chip
                key={offered.id}
                label={offered.name}
                isSelected={offered.id === trail.id}
                onPress={() => props.onChoose(offered)}
              />
            ))}
          </View>
        )}
        <NoticeBanners preserveId={trail.preserveId} trailId={trail.id} />
        <StatRow stats={getStats(trail)} />
        {profile.length >= 2 && (
          <ElevationProfile
            profile={profile}
            lengthMeters={trail.lengthKm * 1000}
            colorHex={trail.colorHex}
            userPoint={userPosition && findProfilePoint(network, trail, toPosition(userPosition))}
          />
        )}
        {trail.accessibility !== "" && (
          <Row>
            <Icon name="accessibility-outline" size={18} color="textMuted" />
            <Text variant="note" color="textSecondary" style={styles.note}>
              {trail.accessibility}
            </Text>
          </Row>
        )}
      </View>
    </SheetSummary>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: spacing.sm },
  offers: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  note: { flex: 1 },
});
