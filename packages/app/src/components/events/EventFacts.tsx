import type { Preserve } from "@sassafras/shared/api";
import { isSignUpOpen, isTakingPlace, type EventState } from "@sassafras/shared/events/eventState";
import { formatEventDate, formatEventHours } from "@sassafras/shared/events/schedule";
import { formatSeatsLeft } from "@sassafras/shared/events/seats";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getSeatPill } from "../../domain/eventText";
import { addToCalendar } from "../../services/events/calendar";
import { spacing } from "../../theme";
import { formatCounty } from "../preserves/preserveText";
import { Button, ListRow, Row } from "../ui";
import { StaleSeatsNote } from "./StaleSeatsNote";

interface EventFactsProps {
  eventState: EventState;
  preserve: Preserve | undefined;
  now: Date;
}

/** When and where an event takes place, and its seats. */
export function EventFacts({ eventState, preserve, now }: EventFactsProps): ReactElement {
  const { event, availability } = eventState;
  return (
    <View>
      <ListRow
        icon="time-outline"
        title={formatEventDate(event, now)}
        subtitle={formatEventHours(event)}
      />
      {preserve && (
        <ListRow
          icon="location-outline"
          title={preserve.name}
          subtitle={formatCounty(preserve)}
          onPress={() => router.navigate(`/preserves/${preserve.id}`)}
        />
      )}
      {isSignUpOpen(availability) && (
        <ListRow
          icon="people-outline"
          title={formatSeatsLeft(event.seatsLeft)}
          titleColor={getSeatPill(event).tone === "warning" ? "warning" : "text"}
          subtitle={`Limited to ${event.capacity}`}
        >
          <StaleSeatsNote now={now} />
        </ListRow>
      )}
      {isTakingPlace(availability) && (
        <Row shouldWrap style={styles.buttons}>
          <Button
            label="Add to calendar"
            icon="calendar-outline"
            variant="tonal"
            isCompact
            onPress={() => void addToCalendar(event, preserve)}
            style={styles.button}
          />
          {preserve && (
            <Button
              label="Directions"
              icon="navigate-outline"
              variant="tonal"
              isCompact
              onPress={() => router.navigate(`/preserves/${preserve.id}/directions`)}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm },
  button: { flexGrow: 1 },
});
