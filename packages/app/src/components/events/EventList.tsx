import type { Event } from "@sassafras/shared/api";
import { groupEvents } from "@sassafras/shared/events/schedule";
import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { useRefreshControl } from "../../hooks/useRefreshControl";
import { refreshEventsAndRegistrations } from "../../services/events/eventServices";
import { spacing } from "../../theme";
import { SessionBanner } from "../account/SessionBanner";
import { Row, SectionLabel } from "../ui";
import { EventCard } from "./EventCard";
import { StaleSeatsNote } from "./StaleSeatsNote";

interface EventListProps {
  events: Event[];
  now: Date;
  emptyState: ReactElement;
}

export function EventList({ events, now, emptyState }: EventListProps): ReactElement {
  const refreshControl = useRefreshControl(refreshEventsAndRegistrations);
  const sections = groupEvents(events, now);
  return (
    <SectionList
      sections={sections}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EventCard event={item} now={now} />
        </View>
      )}
      renderSectionHeader={({ section }) => (
        <Row shouldWrap style={styles.sectionHeader}>
          <SectionLabel>{section.title}</SectionLabel>
          {section.title === sections[0]?.title && <StaleSeatsNote now={now} />}
        </Row>
      )}
      ListHeaderComponent={SessionBanner}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.xs },
  sectionHeader: { justifyContent: "space-between", paddingVertical: spacing.sm },
  item: { paddingBottom: 10 },
});
