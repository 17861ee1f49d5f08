import type { Event } from "@sassafras/shared/api";
import { isTakingPlace } from "@sassafras/shared/events/eventState";
import { formatEventDate } from "@sassafras/shared/events/schedule";
import { formatEastern, formatTime } from "@sassafras/shared/time/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getEventPills } from "../../domain/eventText";
import { useEventState } from "../../hooks/useEvents";
import { useBundle } from "../../stores/feedStore";
import { spacing } from "../../theme";
import { Card, Pill, Row, Text } from "../ui";
import { DateTile } from "./DateTile";

interface EventCardProps {
  event: Event;
  now: Date;
  hasPreserveName?: boolean;
}

export function EventCard({ event, now, hasPreserveName = true }: EventCardProps): ReactElement {
  const eventState = useEventState(event, now);
  const bundle = useBundle(event.preserveId);
  const preserveName = hasPreserveName ? bundle?.preserve.name : undefined;
  const start = new Date(event.startsAt);
  const pills = getEventPills(eventState);
  const spokenParts = [
    event.title,
    formatEventDate(event, now),
    formatTime(start),
    preserveName,
    ...pills.map(({ label }) => label),
  ];

  return (
    <Card
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={() =>
        router.navigate({ pathname: "/events/[eventId]", params: { eventId: event.id } })
      }
      style={styles.card}
    >
      <DateTile instant={start} isMuted={!isTakingPlace(eventState.availability)} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={3}>
          {event.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {[`${formatEastern(start, "EEE")} ${formatTime(start)}`, preserveName]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        <Row shouldWrap gap="xs" style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  pills: { marginTop: 6 },
});
