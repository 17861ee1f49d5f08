import { getTrackMeters } from "@sassafras/shared/trails/track";
import { formatDuration, formatMiles } from "@sassafras/shared/units/format";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../../hooks/useCurrentTime";
import { requestDiscardWalk } from "../../services/walkCommands";
import { setShouldKeepScreenOn } from "../../services/walkRecorder";
import { useWalkStore } from "../../stores/walkStore";
import { spacing } from "../../theme";
import { ListRow, StatRow, Text } from "../ui";

const CLOCK_INTERVAL_MS = 5000;

export function ActiveWalkSummary(): ReactElement | null {
  const points = useWalkStore((state) => state.activeWalk?.points);
  const startedAt = useWalkStore((state) => state.activeWalk?.startedAt);
  const distanceMeters = useMemo(() => getTrackMeters(points ?? []), [points]);
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  if (!startedAt) return null;

  const elapsedMinutes = Math.floor((now.getTime() - Date.parse(startedAt)) / 60_000);
  return (
    <View style={styles.summary}>
      <StatRow
        stats={[
          { value: formatMiles(distanceMeters), label: "walked" },
          {
            value: elapsedMinutes > 0 ? formatDuration(elapsedMinutes * 60) : "0 min",
            label: "time",
          },
        ]}
      />
      <Text variant="caption" color="textMuted">
        Keep this map on screen. Recording and the off-trail and turn-back warnings pause without
        it.
      </Text>
    </View>
  );
}

export function ActiveWalkOptions(): ReactElement | null {
  const walkId = useWalkStore((state) => state.activeWalk?.id);
  const shouldKeepScreenOn = useWalkStore((state) => state.shouldKeepScreenOn);
  if (!walkId) return null;

  return (
    <View>
      <ListRow
        icon="phone-portrait-outline"
        title="Keep screen on"
        subtitle="Uses more battery"
        isChecked={shouldKeepScreenOn}
        onPress={() => setShouldKeepScreenOn(!shouldKeepScreenOn)}
        hasDivider
      />
      <ListRow
        icon="trash-outline"
        title="Discard walk"
        titleColor="danger"
        trailing={null}
        onPress={() => void requestDiscardWalk(walkId)}
        hasDivider
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
