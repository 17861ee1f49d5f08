import type { Event } from "@sassafras/shared/api";
import { groupEvents } from "@sassafras/shared/events/schedule";
import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { useRefreshControl } from "../../hooks/useRefreshControl";
import { refreshEventsAndRegistrations } from "../../services/events/eventServices";
import { spacing } from "../../theme";
import { SessionBanner } from "../account/SessionBanner";
import { SectionLabel } from "../ui";
import { EventCard } from "./EventCard";
import { StaleSeatsNote } from "./StaleSeatsNote";

interface EventListProps {
  events: Event[];
  now: Date;
  emptyState: ReactElement;
}

export function EventList({ events, now, emptyState }: EventListProps): ReactElement {
  const refreshControl = useRefreshControl(refreshEventsAndRegistrations);
  return (
    <SectionList
      sections={groupEvents(events, now)}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EventCard event={item} now={now} />
        </View>
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel>{section.title}</SectionLabel>
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SessionBanner />
          {events.length > 0 && <StaleSeatsNote now={now} />}
        </View>
      }
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  sectionHeader: { paddingVertical: spacing.sm },
  item: { paddingBottom: 10 },
});
