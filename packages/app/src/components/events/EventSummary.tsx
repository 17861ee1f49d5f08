import type { Event } from "@sassafras/shared/api";
import { formatEastern, formatTime } from "@sassafras/shared/time/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getSeatPill } from "../../domain/eventText";
import { spacing } from "../../theme";
import { Card, ListRow, Pill, PreservePhoto, Row } from "../ui";

/** Reminds the user which event a form is for. */
export function EventSummary({ event }: { event: Event }): ReactElement {
  const start = new Date(event.startsAt);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<PreservePhoto preserveId={event.preserveId} style={styles.photo} />}
        title={event.title}
        subtitle={`${formatEastern(start, "EEE, MMM d")} · ${formatTime(start)}`}
      >
        <Row style={styles.pills}>
          <Pill {...getSeatPill(event)} />
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  photo: { width: 68, height: 68 },
  pills: { marginTop: spacing.xs },
});
