import { formatShortDate } from "@sassafras/shared/time/format";
import type { StartedWalk } from "@sassafras/shared/trails/walk";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../../hooks/useCurrentTime";
import { openVisitForm, requestDiscardWalk } from "../../services/walkCommands";
import { useBundle } from "../../stores/feedStore";
import { useFinishedWalks, useWalkStore } from "../../stores/walkStore";
import { spacing } from "../../theme";
import { Button, Card, Row, SectionLabel, Text } from "../ui";
import { WalkSummaryRow } from "./WalkSummaryRow";

interface PendingWalkCardProps {
  walk: StartedWalk;
  heading: string;
  action: { label: string; onPress: () => void };
  children?: ReactNode;
}

function PendingWalkCard({ walk, heading, action, children }: PendingWalkCardProps): ReactElement {
  const preserveName = useBundle(walk.preserveId)?.preserve.name ?? "A former preserve";
  const date = formatShortDate(new Date(walk.startedAt), useCurrentTime());
  return (
    <Card style={styles.stack}>
      <View>
        <SectionLabel>{`${heading} · ${date}`}</SectionLabel>
        <Text variant="name">{preserveName}</Text>
      </View>
      {children}
      <Row>
        <Button
          label="Discard"
          accessibilityLabel={`Discard the walk at ${preserveName}`}
          variant="tonal"
          isCompact
          onPress={() => void requestDiscardWalk(walk.id)}
          style={styles.button}
        />
        <Button {...action} variant="outlined" isCompact style={styles.button} />
      </Row>
    </Card>
  );
}

/** The walk in progress, and the finished walks that no visit refers to. */
export function UnloggedWalks({
  loggedWalkIds,
}: {
  loggedWalkIds: readonly string[];
}): ReactElement | null {
  const activeWalk = useWalkStore((state) => state.activeWalk);
  const walks = useFinishedWalks().filter((walk) => !loggedWalkIds.includes(walk.id));
  if (!activeWalk && walks.length === 0) return null;

  return (
    <View style={styles.stack}>
      {activeWalk && (
        <PendingWalkCard
          walk={activeWalk}
          heading="Walk in progress"
          action={{
            label: "Open map",
            onPress: () => router.navigate(`/preserves/${activeWalk.preserveId}/trail-map`),
          }}
        />
      )}
      {walks.map((walk) => (
        <PendingWalkCard
          key={walk.id}
          walk={walk}
          heading="Walk not logged yet"
          action={{ label: "Log this walk", onPress: () => openVisitForm(walk) }}
        >
          <WalkSummaryRow walk={walk} />
        </PendingWalkCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm }, button: { flex: 1 } });
