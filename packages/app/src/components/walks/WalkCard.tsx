import { getEasternDate } from "@sassafras/shared/time/easternTime";
import { formatGpx } from "@sassafras/shared/trails/gpx";
import type { TrackPoint } from "@sassafras/shared/trails/track";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { useTrack } from "../../hooks/useTrack";
import { showToast } from "../../services/prompts";
import { useBundle } from "../../stores/feedStore";
import { useWalk, type Walk } from "../../stores/walkStore";
import { spacing } from "../../theme";
import { Button, Card, Row, Text } from "../ui";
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

/** A finished walk: its track on a map, its figures and its GPX export. */
export function WalkCard({ walkId }: { walkId: string }): ReactElement | null {
  const walk = useWalk(walkId);
  const track = useTrack(walkId);
  const preserveName = useBundle(walk?.preserveId ?? "")?.preserve.name ?? "Walk";
  if (!walk) return null;

  const points = track.status === "loaded" && track.points.length >= 2 ? track.points : undefined;
  function getNote(): string | undefined {
    if (track.status === "missing") return "The track is no longer on this phone.";
    if (track.status === "loaded" && !points) return "No track was recorded on this walk.";
    return walk?.isPartial
      ? "Stretches walked without the map or a signal are left out."
      : undefined;
  }
  const note = getNote();

  return (
    <Card style={styles.card}>
      {(points || track.status === "loading") && (
        <View style={styles.map}>
          {points && <TrackMap preserveId={walk.preserveId} points={points} />}
        </View>
      )}
      <View style={styles.body}>
        <Row shouldWrap style={styles.figures}>
          <WalkSummaryRow walk={walk} />
          {points && (
            <Button
              label="Export GPX"
              icon="share-outline"
              variant="tonal"
              isCompact
              onPress={() => exportGpx(walk, preserveName, points)}
            />
          )}
        </Row>
        {note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  map: { height: MAP_HEIGHT },
  body: { gap: spacing.sm, padding: spacing.md },
  figures: { justifyContent: "space-between" },
});
