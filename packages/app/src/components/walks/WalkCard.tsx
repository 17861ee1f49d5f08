import { getEasternDate } from "@sassafras/shared/time/easternTime";
import { formatGpx } from "@sassafras/shared/trails/gpx";
import type { TrackPoint } from "@sassafras/shared/trails/track";
import type { Walk } from "@sassafras/shared/trails/walk";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { type TrackState, useTrack } from "../../hooks/useTrack";
import { showToast } from "../../services/prompts";
import { useBundle } from "../../stores/feedStore";
import { useWalk } from "../../stores/walkStore";
import { spacing } from "../../theme";
import { Button, Card, Text } from "../ui";
import { TrackMap } from "./TrackMap";
import { WalkSummaryRow } from "./WalkSummaryRow";

const MAP_HEIGHT = 220;

function exportGpx(walk: Walk, preserveName: string, points: TrackPoint[]): void {
  const date = getEasternDate(new Date(walk.startedAt));
  getAdapters()
    .sharing.shareTextFile({
      name: `${walk.preserveId}-${date}.gpx`,
      mimeType: "application/gpx+xml",
      text: formatGpx(`${preserveName}, ${date}`, points),
    })
    .catch(() => showToast("The track could not be exported. Try again."));
}

function getNote(walk: Walk, track: TrackState): string | undefined {
  if (track.status === "missing") return "The track is no longer on this phone.";
  if (track.status === "loaded" && track.points.length < 2) return "No track was recorded.";
  return walk.isPartial ? "Parts walked without the map or GPS are left out." : undefined;
}

/** A finished walk: its track on a map, its figures and its GPX export. */
export function WalkCard({ walkId }: { walkId: string }): ReactElement | null {
  const walk = useWalk(walkId);
  const track = useTrack(walkId);
  const preserveName = useBundle(walk?.preserveId ?? "")?.preserve.name ?? "Walk";
  if (!walk) return null;

  const points = track.status === "loaded" && track.points.length >= 2 ? track.points : undefined;
  const note = getNote(walk, track);

  return (
    <Card style={styles.card}>
      {(points || track.status === "loading") && (
        <View style={styles.map}>
          {points && <TrackMap preserveId={walk.preserveId} points={points} />}
        </View>
      )}
      <View style={styles.body}>
        <WalkSummaryRow walk={walk} />
        {note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
        {points && (
          <Button
            label="Export GPX"
            icon="share-outline"
            variant="tonal"
            isCompact
            onPress={() => exportGpx(walk, preserveName, points)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  map: { height: MAP_HEIGHT },
  body: { gap: spacing.sm, padding: spacing.md },
});
